import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';

export const roleSchema = z.enum(['operator', 'supervisor']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const newPasswordSchema = z.string().min(LIMITS.passwordLength.min).max(LIMITS.passwordLength.max);
export const pinSchema = z.string().regex(/^\d{4}$/);
export const personNameSchema = field.text(100).trim().min(1);
export const typedLocationSchema = z.string().trim().toUpperCase().pipe(field.locationCode);

export const userSchema = z.object({
  id: field.id,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  companyId: field.id,
  /** Overrides the company's default location. */
  locationCode: field.locationCode.nullable(),
  active: z.boolean(),
  badge: z.enum(['none', 'active', 'locked']),
});
export type User = z.infer<typeof userSchema>;

/** Each part goes into a URL, so each is held to the characters that it can really have. */
export const erpConnectionSchema = z.object({
  /** A GUID or a domain name. */
  tenantId: z
    .string()
    .trim()
    .toLowerCase()
    .max(253)
    .regex(/^[a-z0-9]+([.-]+[a-z0-9]+)*$/),
  environment: z
    .string()
    .trim()
    .max(30)
    .regex(/^[A-Za-z][\w-]*$/),
  erpCompanyId: z.string().trim().toLowerCase().check(z.guid()),
});
export type ErpConnection = z.infer<typeof erpConnectionSchema>;

const tolerancePct = z.number().min(0).max(20);

export const companySettingsSchema = z.object({
  defaultLocation: typedLocationSchema.nullable(),
  requireBin: z.boolean(),
  requireLot: z.boolean(),
  requireExpiry: z.boolean(),
  overReceiptPct: tolerancePct,
  perUnitScan: z.boolean(),
  /** Scanning another line's item goes to that line instead of being refused. */
  anyLineOrder: z.boolean(),
  /** Outbound goods may be taken from a bin other than the line's. */
  allowOtherBin: z.boolean(),
  /** Ship and Output need no pallet. */
  palletOptional: z.boolean(),
  earliestExpiryFirst: z.enum(['off', 'warn', 'enforce']),
  /** On a pick, scanning the next bin accepts the suggested quantity. */
  binScanAcceptsQty: z.boolean(),
  /** How far consumption and output may go beyond what is expected. */
  productionTolerancePct: tolerancePct,
  /** The GS1 company prefix that Output issues SSCCs from. */
  gs1Prefix: z
    .string()
    .trim()
    .regex(/^\d{4,12}$/)
    .nullable(),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const DEFAULT_SETTINGS: CompanySettings = {
  defaultLocation: null,
  requireBin: true,
  requireLot: false,
  requireExpiry: false,
  overReceiptPct: 0,
  perUnitScan: false,
  anyLineOrder: false,
  allowOtherBin: false,
  palletOptional: false,
  earliestExpiryFirst: 'off',
  binScanAcceptsQty: false,
  productionTolerancePct: 0,
  gs1Prefix: null,
};

export const companySchema = z.object({
  id: field.id,
  name: z.string(),
  /** Rises with every save, so that a handheld keeps the newer of two copies. */
  revision: z.int(),
  /** `id` is the same whenever the same tenant, environment and ERP company are chosen. Work belongs to it. */
  connection: erpConnectionSchema.extend({ id: field.id }).nullable(),
  settings: companySettingsSchema,
});
export type Company = z.infer<typeof companySchema>;
