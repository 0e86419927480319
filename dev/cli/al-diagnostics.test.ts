import { describe, expect, test } from 'vitest';
import { isMissingSymbolError, parseErrors } from './al-diagnostics';

const DECLARATIONS = 'SalesLine: Record "Sales Line";\nTempEntry: Record "Dockbeam Entry" temporary;\n';

/** Classifies an error at the position of "^" in `statement`. */
function classifyError(code: string, message: string, statement = '^', filePath = 'Route.Codeunit.al') {
  const position = { filePath, lineNumber: 3, columnNumber: statement.indexOf('^') + 1 };
  return isMissingSymbolError({ text: '', code, message, position }, DECLARATIONS + statement.replace('^', ''));
}

const classifyUnknownName = (name: string, precedingSource: string) =>
  classifyError('AL0118', `The name '${name}' does not exist in the current context.`, `${precedingSource}^${name}`);

describe('parseErrors', () => {
  test('reads the position, code and message', () => {
    const text = 'C:\\Dockbeam (2)\\A.al(12,5): error AL0111: Semicolon expected. Add a semicolon (;) to it.';
    expect(parseErrors(`Compilation started.\r\n${text}\r\n`)).toEqual([
      {
        text,
        code: 'AL0111',
        message: 'Semicolon expected. Add a semicolon (;) to it.',
        position: { filePath: 'C:\\Dockbeam (2)\\A.al', lineNumber: 12, columnNumber: 5 },
      },
    ]);
  });

  test('reads an error that has no position', () => {
    expect(parseErrors('error AL1022: A package could not be found.')).toMatchObject([
      { code: 'AL1022', position: undefined },
    ]);
  });

  test('skips warnings', () => {
    expect(parseErrors("A.al(1,1): warning AL0432: EnumValue 'Manual' is marked for removal.")).toEqual([]);
  });
});

describe('isMissingSymbolError', () => {
  test.each([
    ['AL0185', "Table 'Sales Line' is missing"],
    ['AL0133', "Argument 1: cannot convert from 'None' to 'Code[20]'"],
  ])('is true for %s: %s', (code, message) => {
    expect(classifyError(code, message)).toBe(true);
  });

  test.each([
    ['AL0111', 'Semicolon expected.'],
    ['AL0185', "Table 'Dockbeam Entyr' is missing"],
    ['AL0132', `'Record "Dockbeam Entry" temporary' does not contain a definition for 'Quantiy'`],
    ['AL0133', "Argument 1: cannot convert from 'Date' to 'Code[20]'"],
  ])('is false for %s: %s', (code, message) => {
    expect(classifyError(code, message)).toBe(false);
  });

  test.each([
    ['"Bin Code"', 'SalesLine.SetRange('],
    ['Quantity', 'SalesLine.SetLoadFields("Quantity (Base)", Type, '],
    ['"Sales Line"', 'Open(Database::'],
  ])("is true for Microsoft's name %s after %s", (name, precedingSource) => {
    expect(classifyUnknownName(name, precedingSource)).toBe(true);
  });

  test.each([
    ['"Bin Cod"', 'TempEntry.SetRange('],
    ['BinCod', 'SalesLine.SetRange("Bin Code", '],
    ['OrderN', 'SalesLine.Get('],
    ['"Dockbeam Entyr"', 'Open(Database::'],
    ['PostShipmen', 'begin '],
  ])('is false for the misspelt name %s after %s', (name, precedingSource) => {
    expect(classifyUnknownName(name, precedingSource)).toBe(false);
  });

  test.each([
    ['using Microsoft.^Sales.Document;', true],
    ['using Dockbeam.^Sales;', false],
  ])('for the unknown namespace in %s is %s', (statement, expected) => {
    expect(classifyError('AL0791', "The namespace 'Sales' is unknown.", statement)).toBe(expected);
  });

  test.each([
    ['Stock.Query.al', true],
    ['Postings.Page.al', false],
  ])('for an invalid property value in %s is %s', (filePath, expected) => {
    expect(classifyError('AL0171', 'The property value is not valid.', '^', filePath)).toBe(expected);
  });
});
