import { expect, test } from 'vitest';
import { preserveText } from './spreadsheet-text';

const NUMBERS = ['000123', '106141411234567897', '123456789012', '1E5', '1.50', '1,5', '(12)', '10%'];
const DATES_AND_TIMES = ['3-12', '1/2', 'MAR27', 'OKT-27', '3 März', '12:30', '5 PM', '5 P', '2027-01-08T10:00'];

test.each([...NUMBERS, ...DATES_AND_TIMES, 'TRUE', 'Wahr'])('marks %s as text', (text) => {
  expect(preserveText(text)).toBe(`'${text}`);
});

test.each(['L1', 'OAT-2701', '270107', '24A117', '7-Eleven', 'Mayonnaise 500', 'May', '', null])(
  'leaves %j unchanged',
  (text) => {
    expect(preserveText(text)).toBe(text);
  },
);
