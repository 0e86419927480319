import { FILTER_LENGTHS } from '../../server/business-central/wire';
import { checkStringLength, ODataError } from './odata-error';

const TEXT_FIELD_LENGTHS: Record<string, number | undefined> = FILTER_LENGTHS;

/** `field eq 'text'` or `field eq guid`, followed by ` and ` or the end. */
const FILTER_TERM = /(\w+) eq (?:'((?:[^']|'')*)'|([\da-f-]{36}))(?: and (?=\w)|$)/giy;

/** Parses a `$filter` of equality terms over `fieldNames`, and refuses every other expression. */
export function parseFilter(expression: string, fieldNames: readonly string[]): Record<string, string> {
  const values: Record<string, string> = {};
  let parsedLength = 0;
  for (const [term, name = '', quotedText, guid = ''] of expression.matchAll(FILTER_TERM)) {
    if (!fieldNames.includes(name)) {
      throw new ODataError(400, 'BadRequest', `Could not find a property named '${name}'.`);
    }
    const maxLength = TEXT_FIELD_LENGTHS[name];
    if ((maxLength === undefined) !== (quotedText === undefined)) {
      throw new ODataError(400, 'BadRequest', 'A binary operator with incompatible types was detected.');
    }
    const value = quotedText?.replaceAll("''", "'") ?? guid;
    checkStringLength(value, maxLength ?? guid.length);
    values[name] = value;
    parsedLength += term.length;
  }
  if (parsedLength < expression.length) {
    throw new ODataError(400, 'BadRequest', `Syntax error at position ${parsedLength} in '${expression}'.`);
  }
  return values;
}

/**
 * Server-driven paging. Rows are in primary key order and `$skiptoken` is the last key sent, so a row that is inserted
 * or deleted between two pages does not shift the others.
 */
export function selectPage<Row>(rows: Row[], getKey: (row: Row) => string, url: URL, pageSize: number) {
  const skipToken = url.searchParams.get('$skiptoken') ?? '';
  const remaining = rows
    .map((row) => ({ row, key: getKey(row) }))
    .filter(({ key }) => key > skipToken)
    .sort((left, right) => (left.key < right.key ? -1 : 1));
  const pageRows = remaining.slice(0, pageSize).map(({ row }) => row);

  const lastKey = remaining.length > pageSize ? remaining[pageSize - 1]?.key : undefined;
  if (lastKey === undefined) return { pageRows };
  const nextUrl = new URL(url);
  nextUrl.searchParams.set('aid', 'FIN');
  nextUrl.searchParams.set('$skiptoken', lastKey);
  return { pageRows, nextLink: nextUrl.href };
}
