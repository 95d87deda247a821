export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Every method throws when SQLite reports an error. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): void;
  run(sql: string, parameters?: SqlValue[]): void;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Row[];
  close(): void;
}
