/** An index from a key to a set of values, in insertion order. */
export class MultiMap<Value> {
  private readonly sets = new Map<string, Set<Value>>();

  add(key: string, value: Value): void {
    const values = this.sets.get(key);
    if (values) values.add(value);
    else this.sets.set(key, new Set([value]));
  }

  delete(key: string, value: Value): void {
    const values = this.sets.get(key);
    values?.delete(value);
    if (values?.size === 0) this.sets.delete(key);
  }

  has(key: string): boolean {
    return this.sets.has(key);
  }

  get(key: string): Value[] {
    return [...this.iterate(key)];
  }

  /** Does not copy, for callers that stop at the first match. */
  iterate(key: string): Iterable<Value> {
    return this.sets.get(key) ?? [];
  }
}

/** Joins codes into one map key. No stored code contains NUL. */
export const toCompositeKey = (...parts: (string | null)[]) => parts.join('\0');
