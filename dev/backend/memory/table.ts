/** Receives, for each write, the function that undoes it. */
export type WriteListener = (undoWrite: () => void) => void;

/** Rows by primary key. Rows are replaced and never mutated, so they can be shared with callers. */
export class Table<Row> {
  constructor(
    private readonly rows: Map<string, Row>,
    private readonly notifyWrite: WriteListener,
  ) {}

  getRow(key: string): Row | null {
    return this.rows.get(key) ?? null;
  }

  listRows(predicate: (row: Row) => boolean = () => true): Row[] {
    return [...this.rows.values()].filter(predicate);
  }

  /** A null `row` deletes. */
  putRow(key: string, row: Row | null): void {
    const previousRow = this.getRow(key);
    const writeRow = (value: Row | null) => (value === null ? this.rows.delete(key) : this.rows.set(key, value));
    writeRow(row);
    this.notifyWrite(() => writeRow(previousRow));
  }

  updateRow(key: string, change: Partial<Row>): void {
    const row = this.getRow(key);
    if (row) this.putRow(key, { ...row, ...change });
  }

  deleteRows(predicate: (row: Row) => boolean): void {
    for (const [key, row] of this.rows) if (predicate(row)) this.putRow(key, null);
  }
}

export type OpenTable = <Row>(tableName: string) => Table<Row>;
