/** A top-level field of a response that is already JSON text. */
export class RawJson {
  constructor(readonly text: string) {}
}

export type WithRawJson<Body> =
  Body | { [Key in keyof Body]: Body[Key] extends unknown[] ? Body[Key] | RawJson : Body[Key] };

export function serializeResponse(body: object): string {
  const fields = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `"${name}":${value instanceof RawJson ? value.text : JSON.stringify(value)}`);
  return `{${fields.join()}}`;
}
