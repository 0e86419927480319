import { erpConnectionSchema, type ErpConnection } from '@dockbeam/core/model/account';
import * as field from '@dockbeam/core/model/fields';
import { z } from 'zod';
import { setupFault } from './findings';
import { API_ROUTE, FILTER_LENGTHS, type ENTITY_SETS, type EntitySet } from './wire';

export type Environment = Omit<ErpConnection, 'erpCompanyId'>;

type FilterField<Set extends EntitySet> = (typeof ENTITY_SETS)[Set]['filters'][number];
export type Filter<Set extends EntitySet> = Record<FilterField<Set>, string>;

const UNKNOWN = {
  tenantId: 'unknownTenant',
  environment: 'unknownEnvironment',
  erpCompanyId: 'unknownCompany',
} as const;

/** Checked again here, wherever the value came from, because it becomes part of a path that gets our token. */
function segment(part: keyof ErpConnection, value: string): string {
  const checked = erpConnectionSchema.shape[part].safeParse(value);
  if (!checked.success) throw setupFault(UNKNOWN[part], value);
  return checked.data;
}

export const checkedEnvironment = ({ tenantId, environment }: Environment): Environment => ({
  tenantId: segment('tenantId', tenantId),
  environment: segment('environment', environment),
});

export const COMPANIES_PATH = 'api/v2.0/companies';

export const entitySetPath = ({ erpCompanyId }: ErpConnection, set: EntitySet) =>
  `${API_ROUTE}/companies(${segment('erpCompanyId', erpCompanyId)})/${set}`;

const quoted = (maxLength: number) => field.code(maxLength).transform((value) => `'${value.replaceAll("'", "''")}'`);

const LITERALS: Record<string, z.ZodType<string>> = {
  id: z.guid(),
  ...Object.fromEntries(Object.entries(FILTER_LENGTHS).map(([name, length]) => [name, quoted(length)])),
};

/** Null where a value cannot be in its field. No row has it, and Business Central would answer with an error. */
export function filterQuery(filter: Record<string, string>): string | null {
  const terms = [];
  for (const [name, value] of Object.entries(filter)) {
    const literal = LITERALS[name]?.safeParse(value).data;
    if (!literal) return null;
    terms.push(`${name} eq ${literal}`);
  }
  return terms.length > 0 ? `?$filter=${encodeURIComponent(terms.join(' and '))}` : '';
}
