import type { CompanySettings, ErpConnection } from '@dockbeam/core/model/account';
import { normaliseCode } from '@dockbeam/core/model/fields';
import { z } from 'zod';
import type { Erp, ErpOutcome, ErpPosting } from '../erp/erp';
import { diagnoseConnection } from './diagnosis';
import { toLocationContents } from './location-contents';
import type { ODataClient } from './odata-client';
import { toWirePayload } from './posting-payload';
import { parseJsonField } from './replies';
import type { RequestClass } from './request-scheduler';
import { buildEntitySetPath, buildFilterQuery, type Filter } from './urls';
import * as wire from './wire';

type RecordSet = Exclude<wire.EntitySet, 'setups' | 'postings'>;

function toOutcome({ state, result }: wire.PostingRow): ErpOutcome {
  if (state === 'voided') return { state };
  const { erpNumbers, document = null, stock } = parseJsonField(wire.resultJson, result);
  return { state, erpNumbers, document, stock };
}

/** One Business Central company, through our extension's API. */
export class BusinessCentralCompany implements Erp {
  constructor(
    private readonly client: ODataClient,
    private readonly connection: ErpConnection,
  ) {}

  listLocations() {
    return this.readRecords('locations', {}, wire.locationJson);
  }

  async readLocation(locationCode: string) {
    const filter = { locationCode: normaliseCode(locationCode) };
    return toLocationContents(await this.readRows('locationRecords', filter, wire.recordRow, 'bulk'));
  }

  async readDocument(documentId: string) {
    if (!wire.DOCUMENT_ID.test(documentId)) return null;
    const [document] = await this.readRecords('documents', { documentId }, wire.documentJson);
    return document ?? null;
  }

  findItems(code: string) {
    return this.readRecords('items', { scannedCode: normaliseCode(code) }, wire.itemJson);
  }

  async readStock(locationCode: string, itemNo: string) {
    const filter = { locationCode: normaliseCode(locationCode), itemNo: normaliseCode(itemNo) };
    const [stock] = await this.readRecords('stocks', filter, wire.stockJson);
    return stock ?? { itemNo: filter.itemNo, bins: [], lots: [] };
  }

  async postDocument(posting: ErpPosting) {
    const { id, payloadHash, operator } = posting;
    return this.claimPostingId({
      id,
      state: 'posted',
      payloadHash,
      operator,
      payload: JSON.stringify(toWirePayload(posting)),
    });
  }

  async findPosting(id: string) {
    const [row] = await this.readRows('postings', { id }, wire.postingRow, 'posting');
    return row ? toOutcome(row) : null;
  }

  voidPosting(id: string, operator: string) {
    return this.claimPostingId({ id, state: 'voided', payloadHash: '', operator, payload: '' });
  }

  testConnection(settings: CompanySettings) {
    const readSetup = async () => (await this.readRows('setups', {}, z.unknown(), 'lookup'))[0];
    return diagnoseConnection({ readSetup, listLocations: () => this.listLocations() }, settings);
  }

  private async claimPostingId(request: wire.PostingRequest) {
    const values = { ...request, operator: request.operator.slice(0, wire.OPERATOR_LENGTH) };
    const path = buildEntitySetPath(this.connection, 'postings');
    return toOutcome(await this.client.insertRow(this.connection, path, wire.postingRow, values));
  }

  private async readRecords<Set extends RecordSet, Value>(set: Set, filter: Filter<Set>, schema: z.ZodType<Value>) {
    const records = await this.readRows(set, filter, wire.recordRow, 'lookup');
    return records.map((record) => parseJsonField(schema, record.recordJson));
  }

  private async readRows<Set extends wire.EntitySet, Row>(
    set: Set,
    filter: Filter<Set>,
    row: z.ZodType<Row>,
    requestClass: RequestClass,
  ) {
    const query = buildFilterQuery(filter);
    if (query === null) return [];
    return this.client.listRows(this.connection, buildEntitySetPath(this.connection, set) + query, row, requestClass);
  }
}
