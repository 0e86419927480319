/** One counter for each GS1 prefix. Companies that share a prefix share its counter. */
export interface SsccStore {
  /** Atomically adds `count` to the counter, which starts at 0, and returns its new value. */
  incrementCounter(gs1Prefix: string, count: number): Promise<number>;
}
