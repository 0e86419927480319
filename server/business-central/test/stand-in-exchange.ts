import { routeApiRequest } from '../../../dev/business-central/api-routes';
import { StandInCompany } from '../../../dev/business-central/company';
import { DEFAULT_STAND_IN_SETTINGS } from '../../../dev/business-central/settings';
import { STAND_IN_CONNECTION } from '../../../dev/business-central/tenant';
import { createPosting } from '../../../dev/business-central/test/fixture';
import { toWirePayload } from '../posting-payload';
import { buildEntitySetPath, buildFilterQuery } from '../urls';
import { ENTITY_SETS } from '../wire';

/** Posts to the stand-in, and returns a reader of raw rows and one raw instance of each JSON object, by its AL name. */
export function captureStandInExchange() {
  const company = new StandInCompany(STAND_IN_CONNECTION, {
    locations: [{ code: 'MAIN', bins: ['A-01'] }],
    items: [{ itemNo: 'A', gtin: '9520000000011', tracking: ['lot'] }],
    purchaseOrders: [{ number: 'PO-1', lines: [{ itemNo: 'A', qty: 10, assignedLots: [{ lotNo: 'L1', qty: 5 }] }] }],
  });
  const [document] = company.listDocuments();
  const posting = createPosting(document, [{ binCode: 'A-01', lotNo: 'L1', qty: '1' }]);
  const { id, payloadHash, operator } = posting;
  const filterValues = { id, documentId: document.id, locationCode: 'MAIN', scannedCode: 'A', itemNo: 'A' };

  function sendRequest(method, entitySet, query, body) {
    const { tenantId, environment } = STAND_IN_CONNECTION;
    const path = `/v2.0/${tenantId}/${environment}/${buildEntitySetPath(STAND_IN_CONNECTION, entitySet)}`;
    const request = { method, url: new URL(path + query, 'http://127.0.0.1'), body: JSON.stringify(body) };
    return routeApiRequest(request, [company], DEFAULT_STAND_IN_SETTINGS);
  }
  function readRows(entitySet) {
    const filter = Object.fromEntries(ENTITY_SETS[entitySet].filters.map((field) => [field, filterValues[field]]));
    return sendRequest('GET', entitySet, buildFilterQuery(filter)).page.rows;
  }
  const readContent = (type) =>
    JSON.parse(readRows('locationRecords').find((row) => row.recordType === type).recordJson);

  const payload = toWirePayload(posting);
  const request = { id, state: 'posted', payloadHash, operator, payload: JSON.stringify(payload) };
  const result = JSON.parse(sendRequest('POST', 'postings', '', request).body.result);
  const [documentContent, item, stock] = ['document', 'item', 'stock'].map(readContent);
  const objects = {
    DocumentJson: documentContent,
    LineJson: documentContent.lines[0],
    AssignedLotJson: documentContent.lines[0].assignedLots[0],
    ItemJson: item,
    UnitJson: item.units[0],
    CodeJson: item.codes[0],
    StockJson: stock,
    BinStockJson: stock.bins[0],
    LotStockJson: stock.lots[0],
    LocationJson: readContent('location'),
    BinJson: readContent('bin'),
    ResultJson: result,
    PayloadJson: payload,
    PayloadLineJson: payload.lines[0],
    EntryJson: payload.lines[0].entries[0],
  };
  return { readRows, objects };
}
