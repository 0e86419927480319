import { expect, test } from 'vitest';
import { filterByText } from './text-search';

const TEXTS = ['106001 Müller Mühle', '106002 Crème Fraîche SA', '106003 Mills (North)'];
const searchTexts = (query) => filterByText(TEXTS, query, (text) => text);

test('a blank query matches every item', () => {
  expect(searchTexts('  ')).toEqual(TEXTS);
});

test('case and accents are ignored', () => {
  expect(searchTexts('MULLER')).toEqual(['106001 Müller Mühle']);
});

test('words match in any order', () => {
  expect(searchTexts('fraiche 106002')).toEqual(['106002 Crème Fraîche SA']);
});

test('regular expression characters are literal', () => {
  expect(searchTexts('(n')).toEqual(['106003 Mills (North)']);
});
