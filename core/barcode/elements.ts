import { GS } from './barcode';
import { IDENTIFIERS } from './identifiers';

/** One field of a GS1 label, not yet checked. */
export type Element = readonly [ai: string, value: string];

const BRACKETED_AI = /\((\d{2,4})\)/;
const HTTP_URL = /^https?:\/\/[^/?#]+\/([^?#]*)(?:\?([^#]*))?/i;
const DIGITS = /^\d+$/;

const findIdentifier = (text: string, start: number) =>
  IDENTIFIERS.get(text.slice(start, start + 2)) ??
  IDENTIFIERS.get(text.slice(start, start + 4)) ??
  IDENTIFIERS.get(text.slice(start, start + 3));

/** Reads left to right. Nothing shows where an unknown AI ends, so all the rest is returned as that AI. */
export function splitElementString(text: string): Element[] {
  const elements: Element[] = [];
  let position = 0;
  while (position < text.length) {
    if (text[position] === GS) {
      position++;
      continue;
    }
    const identifier = findIdentifier(text, position);
    if (!identifier) return [...elements, [text.slice(position), '']];
    const start = position + identifier.ai.length;
    const separator = text.indexOf(GS, start);
    position = separator < 0 ? text.length : separator;
    if (identifier.endsByLength) position = Math.min(position, start + identifier.maxLength);
    elements.push([identifier.ai, text.slice(start, position)]);
  }
  return elements;
}

function toElements(tokens: string[]): Element[] {
  const elements: Element[] = [];
  for (let index = 0; index < tokens.length; index += 2) elements.push([tokens[index] ?? '', tokens[index + 1] ?? '']);
  return elements;
}

/** Splits `(01)…(10)…`, or returns null for other text. Labels print spaces between the groups, and people type them. */
export function splitBracketed(text: string): Element[] | null {
  if (!text.startsWith('(')) return null;
  const [before, ...tokens] = text.split(BRACKETED_AI);
  return before === '' ? toElements(tokens.map((token) => token.trim())) : null;
}

// GS1 data is ASCII and may hold a bare %, on which decodeURIComponent throws.
const decodePercentEscapes = (text: string) =>
  text.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Splits a GS1 Digital Link, or returns null for other text. */
export function splitDigitalLink(text: string): Element[] | null {
  const url = HTTP_URL.exec(text);
  if (!url) return null;
  const [, path = '', query = ''] = url;
  const segments = path.replace(/\/$/, '').split('/');
  const keys = segments
    .flatMap((ai, index) => ((ai === '00' || ai === '01') && DIGITS.test(segments[index + 1] ?? '') ? [index] : []))
    .reverse();
  // In /01/…/10/01/21/7 the second 01 is a lot: whole pairs follow a real key.
  const key = keys.find((index) => (segments.length - index) % 2 === 0) ?? keys[0];
  if (key === undefined) return null;
  const attributes = query.split('&').flatMap((parameter) => /^(\d+)=([^]*)$/.exec(parameter)?.slice(1) ?? []);
  return [segments.slice(key), attributes].flatMap((tokens) => toElements(tokens.map(decodePercentEscapes)));
}

/** The text that a scanner sends for these fields, with GS only where it is needed. */
export const toElementString = (elements: readonly Element[]) =>
  elements
    .map(
      ([ai, value], index) =>
        ai + value + (IDENTIFIERS.get(ai)?.endsByLength || index === elements.length - 1 ? '' : GS),
    )
    .join('');

/** The form that is printed under a barcode. */
export const toBracketed = (elements: readonly Element[]) => elements.map(([ai, value]) => `(${ai})${value}`).join('');
