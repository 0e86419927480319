/** Extracts the wire contract from the extension's AL source, as text, so that the test needs no AL compiler. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../../extension/src');

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.al'))
  .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').replace(/^\s*\/\/.*$/gm, ''));

/** The capture groups of each match of `pattern`. */
export const findMatches = (pattern: RegExp, source = sourceFiles.join('\n')) =>
  [...source.matchAll(pattern)].map((match) => match.slice(1));

function getObjectSource(objectType: string, quotedName: string): string {
  const declaration = new RegExp(`^${objectType} \\d+ ${quotedName}`, 'm');
  const source = sourceFiles.find((file) => declaration.test(file));
  if (!source) throw new Error(`The extension has no ${objectType} ${quotedName}`);
  return source;
}

const getProperty = (source: string, name: string) => new RegExp(`\\b${name} = '?(.*?)'?;`).exec(source)?.[1];

export const getEnumValues = (name: string) =>
  findMatches(/value\(\d+; "?(.*?)"?\)/g, getObjectSource('enum', `"${name}"`)).map(([value]) => value.trim());

/** The AL type of a page field's source: a table field, a table procedure or a page variable. */
function getSourceType(expression: string, pageSource: string): string {
  const tableSource = getObjectSource('table', getProperty(pageSource, 'SourceTable'));
  const declarations = expression.startsWith('Rec.')
    ? [
        ...findMatches(/field\(\d+; (.+?); (.+?)\)/g, tableSource),
        ...findMatches(/procedure (\w+\(\)) ?\w*: (.+)/g, tableSource),
      ]
    : findMatches(/(\w+): (.+);/g, pageSource);
  return Object.fromEntries(declarations)[expression.replace(/^Rec\./, '')];
}

function parseApiPage(source: string) {
  const fields = findMatches(/field\((\w+); (.+)\)/g, source);
  return {
    route: ['api', ...['APIPublisher', 'APIGroup', 'APIVersion'].map((name) => getProperty(source, name))].join('/'),
    allowsInsert: getProperty(source, 'InsertAllowed') !== 'false',
    fieldTypes: Object.fromEntries(fields.map(([name, expression]) => [name, getSourceType(expression, source)])),
  };
}

/** Keyed by entity set name. */
export const API_PAGES = Object.fromEntries(
  sourceFiles
    .filter((source) => getProperty(source, 'PageType') === 'API')
    .map((source) => [getProperty(source, 'EntitySetName'), parseApiPage(source)]),
);

/** The keys added to the JsonObject variables named `variableName`, each with the expression of its value. */
export const getWrittenKeys = (variableName: string): Record<string, string> =>
  Object.fromEntries(findMatches(new RegExp(`\\b${variableName}\\.Add\\(\\s*'(\\w+)',\\s*([^;]*)\\);`, 'g')));

/** The keys read from the JsonObject variables named `variableName`, each with the AL type that it is read as. */
export const getReadKeys = (variableName: string): Record<string, string> =>
  Object.fromEntries(
    findMatches(new RegExp(`\\b${variableName}\\.Get(\\w+)\\('(\\w+)'`, 'g')).map(([type, key]) => [key, type]),
  );
