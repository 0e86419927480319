import {
  API_ROUTE,
  CONTRACT_VERSION,
  ENTITY_SETS,
  type EntitySet,
  type PostingRow,
  type RecordRow,
  type SetupRow,
} from '../../server/business-central/wire';
import type { StandInCompany } from './company';
import type { CompanyState } from './company-state';
import type { HttpReply } from './http-reply';
import { DialogError, ODataError } from './odata-error';
import { parseFilter, selectPage } from './odata-query';
import { insertPosting, readPostings } from './postings-api';
import { readDocuments, readItems, readLocationRecords, readLocations, readStocks } from './record-sets';
import type { SetupFault, StandInSettings } from './settings';
import { STAND_IN_CONNECTION } from './tenant';

const ENVIRONMENT_PATH = /^\/v2\.0\/([^/]+)\/([^/]+)\/(.*)$/;
const ENTITY_SET_PATH = /^(.*)\/companies\(([^)]*)\)\/(\w+)$/;

/** The table that the `missingPermission` fault denies. */
const DENIED_TABLE = 'Purchase Line';

export interface ApiRequest {
  method: string;
  url: URL;
  body: string;
}

type Row = SetupRow | RecordRow | PostingRow;

/** Each takes the values of its set's filters, in the contract's order. */
const ROW_READERS: Record<Exclude<EntitySet, 'setups'>, (state: CompanyState, ...values: string[]) => Row[]> = {
  locations: readLocations,
  locationRecords: readLocationRecords,
  documents: readDocuments,
  items: readItems,
  stocks: readStocks,
  postings: readPostings,
};

const isEntitySet = (name: string): name is EntitySet => Object.hasOwn(ENTITY_SETS, name);

/** The sets without a `recordKey` have at most one row. */
const getRowKey = (row: Row) => ('recordKey' in row ? `${row.recordType},${row.recordKey}` : 'single');

function readSetup(state: CompanyState, setupFault: SetupFault | null): SetupRow {
  const isTooOld = setupFault === 'extensionTooOld';
  return {
    contractVersion: isTooOld ? CONTRACT_VERSION - 1 : CONTRACT_VERSION,
    extensionVersion: isTooOld ? '0.9.0.0' : '1.0.0.0',
    missingPermissions: setupFault === 'missingPermission' ? DENIED_TABLE : '',
    postingPolicyOk: setupFault !== 'postingPolicy',
    hasOverReceiptCode: [state, ...state.items.values()].some(({ overReceiptPct }) => overReceiptPct > 0),
  };
}

function readEntitySet(state: CompanyState, entitySet: EntitySet, url: URL, settings: StandInSettings): HttpReply {
  const fieldNames: readonly string[] = ENTITY_SETS[entitySet].filters;
  const filter = parseFilter(url.searchParams.get('$filter') ?? '', fieldNames);
  const values = fieldNames.map((name) => {
    const value = filter[name];
    if (value === undefined) throw new DialogError(`You must specify a filter on ${name}.`);
    return value;
  });

  const rows =
    entitySet === 'setups' ? [readSetup(state, settings.setupFault)] : ROW_READERS[entitySet](state, ...values);
  const { pageRows, nextLink } = selectPage(rows, getRowKey, url, settings.pageSize);
  const entities = pageRows.map((row) => ({ '@odata.etag': 'W/"0"', ...filter, ...row }));
  return { status: 200, page: { rows: entities, nextLink } };
}

function listCompanies(companies: StandInCompany[]): HttpReply {
  const value = companies.map(({ connection, state }) => ({
    id: connection.erpCompanyId,
    name: state.name,
    displayName: '',
    systemVersion: '26.0.0.0',
    businessProfileId: '',
  }));
  return { status: 200, body: { value } };
}

/** Serves an authenticated request, or throws an `ODataError`. */
export function routeApiRequest(
  request: ApiRequest,
  companies: StandInCompany[],
  settings: StandInSettings,
): HttpReply {
  const { method, url, body } = request;
  const [, tenantId, environment = '', path = ''] = ENVIRONMENT_PATH.exec(url.pathname) ?? [];
  const isKnownEnvironment = environment.toLowerCase() === STAND_IN_CONNECTION.environment.toLowerCase();
  if (tenantId !== STAND_IN_CONNECTION.tenantId || !isKnownEnvironment) {
    throw new ODataError(404, 'NoEnvironment', 'Environment does not exist.');
  }
  if (path === 'api/v2.0/companies') return listCompanies(companies);

  const [, apiRoute, companyId, entitySet = ''] = ENTITY_SET_PATH.exec(path) ?? [];
  if (apiRoute !== API_ROUTE || !isEntitySet(entitySet) || settings.setupFault === 'extensionMissing') {
    throw new ODataError(404, 'BadRequest_NotFound', 'No HTTP resource was found that matches the request URI.');
  }
  const company = companies.find(({ connection }) => connection.erpCompanyId === companyId);
  if (!company) throw new ODataError(404, 'Internal_CompanyNotFound', `The company "${companyId}" does not exist.`);
  if (settings.setupFault === 'missingPermission' && entitySet !== 'setups' && entitySet !== 'locations') {
    const message = `Sorry, the current permissions prevented the action. (TableData ${DENIED_TABLE} Read)`;
    throw new ODataError(403, 'Authorization_InsufficientPermissions', message);
  }

  if (method === 'GET') return readEntitySet(company.state, entitySet, url, settings);
  if (method === 'POST' && entitySet === 'postings') {
    return { status: 201, body: insertPosting(company, body, settings) };
  }
  throw new ODataError(405, 'BadRequest_MethodNotAllowed', `Entity set ${entitySet} does not support ${method}.`);
}
