export type SqlValue = string | number | null;

/** One open SQLite connection. */
export type SqlConnection = {
  /** Runs statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};
