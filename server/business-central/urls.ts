import { erpConnectionSchema, type ErpConnection } from '@dockbeam/core/model/account';
import * as field from '@dockbeam/core/model/fields';
import { z } from 'zod';
import { createSetupFault } from './findings';
import { API_ROUTE, FILTER_LENGTHS, type ENTITY_SETS, type EntitySet } from './wire';

export type Environment = Omit<ErpConnection, 'erpCompanyId'>;

type FilterField<Set extends EntitySet> = (typeof ENTITY_SETS)[Set]['filters'][number];
export type Filter<Set extends EntitySet> = Record<FilterField<Set>, string>;

const INVALID_SEGMENT_FINDINGS = {
  tenantId: 'unknownTenant',
  environment: 'unknownEnvironment',
  erpCompanyId: 'unknownCompany',
} as const;

/** `value` is validated here whatever its source, because it becomes part of a URL that receives the access token. */
function validateSegment(part: keyof ErpConnection, value: string): string {
  const result = erpConnectionSchema.shape[part].safeParse(value);
  if (!result.success) throw createSetupFault(INVALID_SEGMENT_FINDINGS[part], value);
  return result.data;
}

export const validateEnvironment = ({ tenantId, environment }: Environment): Environment => ({
  tenantId: validateSegment('tenantId', tenantId),
  environment: validateSegment('environment', environment),
});

export const COMPANIES_PATH = 'api/v2.0/companies';

export const buildEntitySetPath = ({ erpCompanyId }: ErpConnection, set: EntitySet) =>
  `${API_ROUTE}/companies(${validateSegment('erpCompanyId', erpCompanyId)})/${set}`;

const createStringLiteralSchema = (maxLength: number) =>
  field.code(maxLength).transform((value) => `'${value.replaceAll("'", "''")}'`);

const LITERAL_SCHEMAS: Record<string, z.ZodType<string>> = {
  id: z.guid(),
  ...Object.fromEntries(
    Object.entries(FILTER_LENGTHS).map(([name, length]) => [name, createStringLiteralSchema(length)]),
  ),
};

/** Returns null if a value is invalid for its field: no row can match, and Business Central would answer 400. */
export function buildFilterQuery(filter: Record<string, string>): string | null {
  const terms = [];
  for (const [name, value] of Object.entries(filter)) {
    const literal = LITERAL_SCHEMAS[name]?.safeParse(value).data;
    if (!literal) return null;
    terms.push(`${name} eq ${literal}`);
  }
  return terms.length > 0 ? `?$filter=${encodeURIComponent(terms.join(' and '))}` : '';
}
