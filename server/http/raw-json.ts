/** A top-level field of a response that is already JSON text. */
export class RawJson {
  constructor(readonly text: string) {}
}

export type WithRawJson<Body> =
  Body | { [Key in keyof Body]: Body[Key] extends unknown[] ? Body[Key] | RawJson : Body[Key] };

/** The JSON of `body` in parts, which are not joined so that a large `RawJson` is not copied. */
export function serializeResponse(body: object): string[] {
  const fieldParts = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value], index) => [
      `${index > 0 ? ',' : ''}"${name}":`,
      value instanceof RawJson ? value.text : JSON.stringify(value),
    ]);
  return ['{', ...fieldParts, '}'];
}
