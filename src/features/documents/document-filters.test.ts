import { expect, test } from 'vitest';
import { filterDocuments, findSearchMatch } from './document-filters';

const DOCUMENTS = [
  { id: 'a', number: 'PO-1', partnerName: 'North Mills', status: 'open', dueDate: '2027-03-01' },
  { id: 'b', number: 'PO-10', partnerName: 'South Mills', status: 'inProgress', dueDate: '2027-03-02' },
  { id: 'c', number: 'PO-11', partnerName: 'Harbour', status: 'captured', dueDate: '2027-02-28' },
];
const NO_CRITERIA = { filter: 'all', searchText: '', today: '2027-03-01' };

test.each([
  [{}, ['a', 'b', 'c']],
  [{ filter: 'due' }, ['a']],
  [{ filter: 'inProgress' }, ['b']],
  [{ searchText: 'mills' }, ['a', 'b']],
  [{ searchText: 'mills', documentIds: new Set(['b', 'c']) }, ['b']],
])('the criteria %o match %o', (criteria, expectedIds) => {
  expect(filterDocuments(DOCUMENTS, { ...NO_CRITERIA, ...criteria }).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['harb', 'c'],
  [' po-1 ', 'a'],
  ['mills', undefined],
])('submitting "%s" opens %s', (searchText, expectedId) => {
  expect(findSearchMatch(DOCUMENTS, { ...NO_CRITERIA, searchText })?.id).toBe(expectedId);
});

test('submitting an empty search does not open the only document', () => {
  expect(findSearchMatch(DOCUMENTS.slice(0, 1), NO_CRITERIA)).toBeUndefined();
});
