import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseFilter } from '../../dev/business-central/odata-query';
import { STAND_IN_CONNECTION } from '../../dev/business-central/tenant';
import { startFixture } from '../../dev/business-central/test/fixture';
import { ErpFault } from '../erp/erp-fault';
import { buildFilterQuery, validateEnvironment } from './urls';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2_000 };
const SYNTAX_FRAGMENTS = [...'\'"/\\.?#&=%+@:;()$*|, \n\0aZ9-é\ud800', '..', '%2e', '%27', ' or ', ' and ', ' eq '];
const syntaxText = fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), maxLength: 8 });

describe('a connection', () => {
  test.each([
    ['tenantId', '../other.example', 'unknownTenant'],
    ['tenantId', '..', 'unknownTenant'],
    ['tenantId', 'user@other.example', 'unknownTenant'],
    ['tenantId', 'larkfield.example?x=', 'unknownTenant'],
    ['tenantId', 'common', 'unknownTenant'],
    ['tenantId', '', 'unknownTenant'],
    ['environment', 'Sandbox/../Production', 'unknownEnvironment'],
    ['environment', 'Sandbox#', 'unknownEnvironment'],
    ['environment', '%2e%2e', 'unknownEnvironment'],
    ['erpCompanyId', `${STAND_IN_CONNECTION.erpCompanyId})/items?(`, 'unknownCompany'],
  ])('whose %s is "%s" is refused before any request', async (field, value, code) => {
    const { standIn, gateway } = await startFixture();
    const request = gateway.connect({ ...STAND_IN_CONNECTION, [field]: value }).listLocations();
    await expect(request).rejects.toMatchObject({ kind: 'setup', advice: { finding: { code } } });
    expect(standIn.getRequestCounts()).toMatchObject({ token: 0, peakConnections: 0 });
  });

  test('gives exactly two path segments or is refused', () => {
    const property = fc.property(syntaxText, fc.constantFrom('tenantId', 'environment'), (text, field) => {
      let target;
      try {
        target = validateEnvironment({ ...STAND_IN_CONNECTION, [field]: text });
      } catch (error) {
        return error instanceof ErpFault;
      }
      const url = new URL(`https://api.example/${target.tenantId}/${target.environment}/end`);
      expect(url.pathname.split('/').map(decodeURIComponent)).toEqual(['', target.tenantId, target.environment, 'end']);
      return url.origin === 'https://api.example';
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a filter', () => {
  test('doubles a quote and then percent-encodes', () => {
    expect(buildFilterQuery({ scannedCode: "O'B & C" })).toBe("?$filter=scannedCode%20eq%20'O''B%20%26%20C'");
  });

  test('leaves a GUID unquoted', () => {
    const id = STAND_IN_CONNECTION.erpCompanyId;
    expect(buildFilterQuery({ id })).toBe(`?$filter=id%20eq%20${id}`);
  });

  test('carries any accepted text as one value', () => {
    const property = fc.property(syntaxText, (scannedCode) => {
      const query = buildFilterQuery({ scannedCode });
      fc.pre(query !== null);
      const url = new URL(`https://api.example/items${query}`);
      expect([url.pathname, url.hash, ...url.searchParams.keys()]).toEqual(['/items', '', '$filter']);
      expect(parseFilter(url.searchParams.get('$filter'), ['scannedCode'])).toEqual({ scannedCode });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('scanned text', () => {
  test.each(["O'BRIEN", 'A&B=C#D', '50%+', '../A', 'A*|B..C', "' OR ITEMNO NE '"])(
    '%s finds only the item with that reference',
    async (code) => {
      const { erp } = await startFixture({ items: [{ itemNo: 'A', references: [{ code }] }, { itemNo: 'B' }] });
      expect(await erp.findItems(code)).toMatchObject([{ itemNo: 'A' }]);
    },
  );

  test.each([
    ['longer than its field', 'X'.repeat(51)],
    ['blank', '  '],
    ['half of a surrogate pair', '\ud800'],
  ])('that is %s finds nothing without a request', async (_, code) => {
    const { standIn, erp } = await startFixture();
    expect(await erp.findItems(code)).toEqual([]);
    expect(standIn.getRequestCounts().items).toBe(0);
  });
});

test('a malformed document or posting id finds nothing without a request', async () => {
  const { standIn, erp } = await startFixture();
  expect(await erp.readDocument("x' or documentId ne '")).toBeNull();
  expect(await erp.findPosting('1 or id ne 1')).toBeNull();
  expect(standIn.getRequestCounts()).toMatchObject({ documents: 0, postings: 0 });
});
