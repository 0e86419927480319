// One contract: the extension's AL source, the connector's schemas and the stand-in's replies must agree.
import { DOCUMENT_KINDS, unsupportedReasonSchema } from '@dockbeam/core/model/document';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { API_PAGES, findMatches, getEnumValues, getReadKeys, getWrittenKeys } from './test/al-source';
import { captureStandInExchange } from './test/stand-in-exchange';
import * as wire from './wire';

const JSON_TYPES = {
  Text: 'string',
  Code: 'string',
  Guid: 'string',
  Enum: 'string',
  Integer: 'integer',
  Decimal: 'number',
  Boolean: 'boolean',
  Array: 'array',
};

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
const getKeys = (object) => Object.keys(object).sort();
const getProperties = (schema) => z.toJSONSchema(schema, { io: 'input' }).properties;
const getSchemaTypes = (schema) => mapValues(getProperties(schema), (property) => property.type);
const toJsonTypes = (alTypes) => mapValues(alTypes, (alType) => JSON_TYPES[/^\w+/.exec(alType)[0]]);
const findDistinctValues = (pattern) => new Set(findMatches(pattern).flat());

// The schemas by the name of the AL variable that holds the object.
const lineJson = wire.documentJson.shape.lines.element;
const WRITTEN_OBJECTS = {
  DocumentJson: wire.documentJson,
  LineJson: lineJson,
  AssignedLotJson: lineJson.shape.assignedLots.element,
  ItemJson: wire.itemJson,
  UnitJson: wire.itemJson.shape.units.element,
  CodeJson: wire.itemJson.shape.codes.element,
  StockJson: wire.stockJson,
  BinStockJson: wire.stockJson.shape.bins.element,
  LotStockJson: wire.stockJson.shape.lots.element,
  LocationJson: wire.locationJson,
  BinJson: wire.binJson,
  ResultJson: wire.resultJson,
};
const payloadLineJson = wire.payloadJson.shape.lines.element;
const READ_OBJECTS = {
  PayloadJson: wire.payloadJson,
  PayloadLineJson: payloadLineJson,
  EntryJson: payloadLineJson.shape.entries.element,
};

describe("the extension's API pages", () => {
  test('are the entity sets of the contract, under its route', () => {
    expect(mapValues(API_PAGES, (page) => page.route)).toEqual(mapValues(wire.ENTITY_SETS, () => wire.API_ROUTE));
  });

  test.each(Object.entries(wire.ENTITY_SETS))('%s has the fields and types of its schema', (name, { row, filters }) => {
    const filterTypes = Object.fromEntries(filters.map((field) => [field, 'string']));
    expect(toJsonTypes(API_PAGES[name].fieldTypes)).toEqual({ ...filterTypes, ...getSchemaTypes(row) });
  });

  const { payloadHash, operator } = getProperties(wire.postingRequest);
  const fieldLengths = { ...wire.FILTER_LENGTHS, payloadHash: payloadHash.maxLength, operator: operator.maxLength };
  test.each(Object.entries(fieldLengths))('give %s a length of %i', (field, length) => {
    const alTypes = Object.values(API_PAGES).flatMap((page) => page.fieldTypes[field] ?? []);
    expect([...new Set(alTypes)]).toEqual([expect.stringContaining(`[${length}]`)]);
  });

  test('accept a POST only for postings', () => {
    expect(getKeys(API_PAGES).filter((name) => API_PAGES[name].allowsInsert)).toEqual(['postings']);
  });
});

describe("the extension's JSON", () => {
  test('has no object without a schema', () => {
    const variableNames = findDistinctValues(/\b(\w+Json)\.(?:Add|Get\w+)\(\s*'/g);
    expect(variableNames).toEqual(new Set(getKeys({ ...WRITTEN_OBJECTS, ...READ_OBJECTS })));
  });

  test.each(Object.entries(WRITTEN_OBJECTS))('%s is written with the keys of its schema', (name, schema) => {
    expect(getKeys(getWrittenKeys(name))).toEqual(getKeys(schema.shape));
  });

  test.each(Object.entries(WRITTEN_OBJECTS))('%s formats the decimals and dates of its schema', (name, schema) => {
    const writtenFormats = mapValues(getWrittenKeys(name), (expression) => ({
      isDecimal: /^WireFormat\.Format(Qty|Factor)\(/.test(expression),
      isDate: expression.startsWith('WireFormat.FormatDate('),
    }));
    const expectedFormats = mapValues(getProperties(schema), ({ type, format }) => ({
      isDecimal: type === 'number',
      isDate: format === 'date',
    }));
    expect(writtenFormats).toEqual(expectedFormats);
  });

  test.each(Object.entries(READ_OBJECTS))('%s is read with the keys and types of its schema', (name, schema) => {
    expect(toJsonTypes(getReadKeys(name))).toEqual(getSchemaTypes(schema));
  });
});

describe("the extension's constants", () => {
  test.each([
    ['Dockbeam Document Kind', DOCUMENT_KINDS],
    ['Dockbeam Unsupported Reason', ['', ...unsupportedReasonSchema.options]],
    ['Dockbeam Posting State', wire.postingRequest.shape.state.options],
  ])('the enum %s has the values of the contract', (name, expectedValues) => {
    expect(new Set(getEnumValues(name))).toEqual(new Set(expectedValues));
  });

  test.each([
    ['record types', /AddRecord\(\s*'(\w+)'/g, wire.recordRow.shape.recordType.options],
    ['refusal marks', /Label '(\[dockbeam:\w+\]) /g, Object.values(wire.REFUSAL_MARKS)],
    ['contract version', /"Contract Version" := (\d+);/g, [String(wire.CONTRACT_VERSION)]],
    ['empty date', /EmptyDateTok: Label '(.*?)'/g, [wire.EMPTY_DATE]],
  ])('include the %s of the contract', (_, pattern, expectedValues) => {
    expect(findDistinctValues(pattern)).toEqual(new Set(expectedValues));
  });

  test.each(getEnumValues('Dockbeam Route Type'))('the route %s gives a valid document id', (routeName) => {
    const systemId = '0'.repeat(32);
    expect(`${routeName}-${systemId}-${systemId}`).toMatch(wire.DOCUMENT_ID);
  });
});

describe('between the connector and the stand-in', () => {
  test.each(getKeys(API_PAGES))('a row of %s has the fields of the API page', (entitySet) => {
    const [row] = captureStandInExchange().readRows(entitySet);
    expect(getKeys(row)).toEqual(['@odata.etag', ...getKeys(API_PAGES[entitySet].fieldTypes)]);
  });

  test.each(getKeys({ ...WRITTEN_OBJECTS, ...READ_OBJECTS }))('%s has the keys that the extension uses', (name) => {
    const { objects } = captureStandInExchange();
    expect(getKeys(objects[name])).toEqual(getKeys({ ...getWrittenKeys(name), ...getReadKeys(name) }));
  });
});
