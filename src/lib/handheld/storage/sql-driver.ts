export type SqlValue = string | number | null;

/** One open SQLite connection. The handheld is its only user and never overlaps two calls. */
export interface SqlDriver {
  /** Runs any number of statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** `statement` must return no rows: it is stepped only once. `changes` is the number of rows that it wrote. */
  run(statement: string, params: SqlValue[]): Promise<{ changes: number }>;
  all<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
}
