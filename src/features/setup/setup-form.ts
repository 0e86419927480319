import {
  companySettingsSchema,
  erpConnectionSchema,
  type Company,
  type ErpConnection,
} from '@dockbeam/core/model/account';
import { z } from 'zod';

/** Flat, because Formik errors and the error messages are keyed by top-level field name. */
export const setupFormSchema = z
  .object({ ...erpConnectionSchema.shape, ...companySettingsSchema.shape })
  .transform(({ tenantId, environment, erpCompanyId, ...settings }) => ({
    connection: { tenantId, environment, erpCompanyId },
    settings,
  }));
export type SetupValues = z.input<typeof setupFormSchema>;
export type Setup = z.output<typeof setupFormSchema>;

export const getInitialValues = ({ connection, settings }: Company): SetupValues => ({
  tenantId: connection?.tenantId ?? '',
  environment: connection?.environment ?? '',
  erpCompanyId: connection?.erpCompanyId ?? '',
  ...settings,
});

/** Accepts either decimal separator and an optional percent sign. */
export const percentTextSchema = z
  .string()
  .regex(/^\s*(\d+[.,]?|\d*[.,]\d+)\s*(%\s*)?$/)
  .transform((text) => Number.parseFloat(text.replace(',', '.')));

/** GS1 licences print the prefix in groups. Empty text clears it. */
export const gs1PrefixTextSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, '') || null)
  .pipe(companySettingsSchema.shape.gs1Prefix);

/** Equal for two spellings of the same connection. */
export const getConnectionKey = ({ tenantId, environment, erpCompanyId }: ErpConnection) =>
  [tenantId, environment, erpCompanyId].map((part) => part.trim().toLowerCase()).join('/');

/** Changes whenever an input of the connection test does. */
export const getTestKey = (values: SetupValues) =>
  [getConnectionKey(values), values.defaultLocation, values.overReceiptPct].join('/');
