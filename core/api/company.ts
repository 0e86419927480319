import { z } from 'zod';
import { companySchema, companySettingsSchema, erpConnectionSchema } from '../model/account';
import { locationSchema } from '../model/inventory';
import type { Route } from './route';

const connectionFindingSchema = z.object({
  code: z.enum([
    'unreachable',
    'unknownTenant',
    'wrongSecret',
    'expiredSecret',
    'noConsent',
    'unknownEnvironment',
    'unknownCompany',
    'extensionMissing',
    'extensionTooOld',
    'missingPermission',
    'unknownLocation',
    'unsupportedLocation',
    'postingPolicy',
    'noOverReceiptCode',
  ]),
  /** The cause and the cure, in English. */
  message: z.string(),
  /** What the finding is about (a location code, a version, the ERP's own text), for a translated message. */
  detail: z.string(),
});
export type ConnectionFinding = z.infer<typeof connectionFindingSchema>;

const erpCompanySchema = z.object({ id: z.string(), name: z.string() });
export type ErpCompany = z.infer<typeof erpCompanySchema>;

const setupSchema = z.object({ connection: erpConnectionSchema, settings: companySettingsSchema });

export const companyRoutes = {
  saveCompany: {
    method: 'PUT',
    path: '/company',
    summary: 'Save the ERP connection and the settings',
    access: 'supervisor',
    /** `revision` is that of the company that the values were edited from. Without it, the save is unconditional. */
    body: setupSchema.extend({ revision: companySchema.shape.revision.optional() }),
    response: companySchema,
  },
  testConnection: {
    method: 'POST',
    path: '/company/test',
    summary: 'Test a connection and settings; what is left out is taken as saved',
    access: 'supervisor',
    body: setupSchema.partial(),
    /** `message` is "Connected", or the findings' text. */
    response: z.object({ connected: z.boolean(), message: z.string(), findings: z.array(connectionFindingSchema) }),
  },
  erpChoices: {
    method: 'POST',
    path: '/company/choices',
    summary: "An environment's companies and, once one is chosen, its locations",
    access: 'supervisor',
    body: erpConnectionSchema.partial({ erpCompanyId: true }),
    response: z.object({
      companies: z.array(erpCompanySchema),
      locations: z.array(locationSchema),
      findings: z.array(connectionFindingSchema),
    }),
  },
  locations: {
    method: 'GET',
    path: '/locations',
    summary: "The connected company's locations",
    access: 'signedIn',
    response: z.object({ locations: z.array(locationSchema) }),
  },
} as const satisfies Record<string, Route>;
