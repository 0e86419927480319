/** Parses the AL compiler's errors, and recognises those that only the absence of Microsoft's symbols causes. */

export interface AlError {
  /** The compiler's whole output line. */
  text: string;
  code: string;
  message: string;
  /** One-based. Undefined for an error about the project, such as an invalid option. */
  position?: { filePath: string; lineNumber: number; columnNumber: number };
}

const OWN_OBJECT_PREFIX = 'Dockbeam';
const ERROR_LINE = /^(?:(.+)\((\d+),(\d+)\): |.*?)error (\w+): (.*)$/gm;

/** Matches source that ends where a record method expects a field name, and captures the record variable. */
const BEFORE_FIELD_ARGUMENT =
  /(\w+)\.(?:(?:SetRange|SetFilter|GetRangeMin|Validate|TestField|FieldError|FieldCaption)\(\s*|(?:CalcFields|SetLoadFields)\((?:(?:"[^"]*"|\w+),\s*)*)$/;
const BEFORE_OBJECT_NAME = /\b(?:Database|Codeunit|Enum)::$/;

export function parseErrors(compilerOutput: string): AlError[] {
  return [...compilerOutput.matchAll(ERROR_LINE)].map(([text, filePath, line, column, code = '', message = '']) => ({
    text,
    code,
    message,
    position: filePath ? { filePath, lineNumber: Number(line), columnNumber: Number(column) } : undefined,
  }));
}

function getPrecedingSource(source: string, lineNumber: number, columnNumber: number): string {
  const lines = source.split('\n');
  return [...lines.slice(0, lineNumber - 1), lines[lineNumber - 1]?.slice(0, columnNumber - 1)].join('\n');
}

function isMicrosoftFieldArgument(source: string, precedingSource: string): boolean {
  const variableName = BEFORE_FIELD_ARGUMENT.exec(precedingSource)?.[1];
  if (!variableName) return false;
  const declarations = [...source.matchAll(new RegExp(`\\b${variableName}: Record "?(\\w+)`, 'g'))];
  return declarations.length > 0 && declarations.every(([, firstWord]) => firstWord !== OWN_OBJECT_PREFIX);
}

/** `source` is the text of the file that the error is in. */
export function isMissingSymbolError({ code, message, position }: AlError, source: string): boolean {
  if (!position) return false;
  const namesOwnObject = message.includes(OWN_OBJECT_PREFIX);

  switch (code) {
    // An unknown namespace.
    case 'AL0791':
      return /^using (Microsoft|System)\./.test(source.split('\n')[position.lineNumber - 1] ?? '');
    // A missing object.
    case 'AL0185':
      return !namesOwnObject;
    // An unknown name. The compiler reports a missing table's field and a misspelt variable alike.
    case 'AL0118': {
      const precedingSource = getPrecedingSource(source, position.lineNumber, position.columnNumber);
      if (BEFORE_OBJECT_NAME.test(precedingSource)) return !namesOwnObject;
      return isMicrosoftFieldArgument(source, precedingSource);
    }
    // A query's filters and columns over a missing table.
    case 'AL0171':
    case 'AL0345':
    case 'AL0347':
    case 'AL0353':
      return position.filePath.endsWith('.Query.al');
    // A conversion from or to such a column or filter, which has no data type.
    case 'AL0122':
    case 'AL0133':
    case 'AL0193':
      return /'(None|QueryFilter)'/.test(message);
    default:
      return false;
  }
}
