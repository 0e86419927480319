/** A top-level field of a response that is already JSON. Kept as UTF-8, because large strings make the heap grow. */
export class RawJson {
  readonly bytes: Buffer;

  constructor(text: string) {
    this.bytes = Buffer.from(text);
  }
}

export type WithRawJson<Body> =
  Body | { [Key in keyof Body]: Body[Key] extends unknown[] ? Body[Key] | RawJson : Body[Key] };

export function serializeResponse(body: object): Buffer {
  const fieldChunks = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value], index) => [
      Buffer.from(`${index > 0 ? ',' : ''}"${name}":`),
      value instanceof RawJson ? value.bytes : Buffer.from(JSON.stringify(value)),
    ]);
  return Buffer.concat([Buffer.from('{'), ...fieldChunks, Buffer.from('}')]);
}
