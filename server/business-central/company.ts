import type { CompanySettings, ErpConnection } from '@dockbeam/core/model/account';
import { normaliseCode } from '@dockbeam/core/model/fields';
import { z } from 'zod';
import type { Erp, ErpOutcome, ErpPosting } from '../erp/erp';
import { diagnose } from './diagnosis';
import { toLocationContents } from './location-contents';
import type { ODataClient, Urgency } from './odata-client';
import { toWirePayload } from './posting-payload';
import { readContent } from './replies';
import { entitySetPath, filterQuery, type Filter } from './urls';
import * as wire from './wire';

type RecordSet = Exclude<wire.EntitySet, 'setups' | 'postings'>;

function toOutcome({ state, result }: wire.PostingRow): ErpOutcome {
  if (state === 'voided') return { state };
  const { erpNumbers, document = null, stock } = readContent(wire.resultJson, result);
  return { state, erpNumbers, document, stock };
}

/** One Business Central company, through our extension's API. */
export class BusinessCentralCompany implements Erp {
  constructor(
    private readonly client: ODataClient,
    private readonly connection: ErpConnection,
  ) {}

  listLocations() {
    return this.lookUp('locations', {}, wire.locationJson);
  }

  async readLocation(locationCode: string) {
    const filter = { locationCode: normaliseCode(locationCode) };
    return toLocationContents(await this.rows('locationRecords', filter, wire.recordRow, 'bulk'));
  }

  async readDocument(documentId: string) {
    if (!wire.DOCUMENT_ID.test(documentId)) return null;
    const [document] = await this.lookUp('documents', { documentId }, wire.documentJson);
    return document ?? null;
  }

  findItems(code: string) {
    return this.lookUp('items', { scannedCode: normaliseCode(code) }, wire.itemJson);
  }

  async readStock(locationCode: string, itemNo: string) {
    const filter = { locationCode: normaliseCode(locationCode), itemNo: normaliseCode(itemNo) };
    const [stock] = await this.lookUp('stocks', filter, wire.stockJson);
    return stock ?? { itemNo: filter.itemNo, bins: [], lots: [] };
  }

  async post(posting: ErpPosting) {
    const { id, payloadHash, operator } = posting;
    return this.claim({ id, state: 'posted', payloadHash, operator, payload: JSON.stringify(toWirePayload(posting)) });
  }

  async findPosting(id: string) {
    const [row] = await this.rows('postings', { id }, wire.postingRow, 'posting');
    return row ? toOutcome(row) : null;
  }

  voidPosting(id: string, operator: string) {
    return this.claim({ id, state: 'voided', payloadHash: '', operator, payload: '' });
  }

  diagnose(settings: CompanySettings) {
    const readSetup = async () => (await this.rows('setups', {}, z.unknown(), 'lookup'))[0];
    return diagnose({ readSetup, listLocations: () => this.listLocations() }, settings);
  }

  private async claim(request: wire.PostingRequest) {
    const values = { ...request, operator: request.operator.slice(0, wire.OPERATOR_LENGTH) };
    const path = entitySetPath(this.connection, 'postings');
    return toOutcome(await this.client.insert(this.connection, path, wire.postingRow, values));
  }

  private async lookUp<Set extends RecordSet, Value>(set: Set, filter: Filter<Set>, content: z.ZodType<Value>) {
    const records = await this.rows(set, filter, wire.recordRow, 'lookup');
    return records.map((record) => readContent(content, record.content));
  }

  private async rows<Set extends wire.EntitySet, Row>(
    set: Set,
    filter: Filter<Set>,
    row: z.ZodType<Row>,
    urgency: Urgency,
  ) {
    const query = filterQuery(filter);
    if (query === null) return [];
    return this.client.list(this.connection, entitySetPath(this.connection, set) + query, row, urgency);
  }
}
