import {
  companySettingsSchema,
  erpConnectionSchema,
  type Company,
  type ErpConnection,
} from '@dockbeam/core/model/account';
import { z } from 'zod';
import { getChangedFields } from '../../lib/changed-fields';

/** Flat, because Formik errors and the error messages are keyed by top-level field name. */
export const setupFormSchema = z
  .object({ ...erpConnectionSchema.shape, ...companySettingsSchema.shape })
  .transform(({ tenantId, environment, erpCompanyId, ...settings }) => ({
    connection: { tenantId, environment, erpCompanyId },
    settings,
  }));
export type SetupValues = z.input<typeof setupFormSchema>;
export type Setup = z.output<typeof setupFormSchema>;

export const toFormValues = ({ connection, settings }: Company | Setup): SetupValues => ({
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

/** Applies the changes from `base` to `edited` over `latest`, which another supervisor saved. */
export function mergeEdits(base: SetupValues, edited: SetupValues, latest: SetupValues): SetupValues {
  // Parts of two connections do not make a third, so a changed connection is kept whole, with its location.
  const { tenantId, environment, erpCompanyId, defaultLocation } = edited;
  const hasConnectionChanged = getConnectionKey(edited) !== getConnectionKey(base);
  return {
    ...latest,
    ...getChangedFields(base, edited),
    ...(hasConnectionChanged && { tenantId, environment, erpCompanyId, defaultLocation }),
  };
}
