export type SqlValue = string | number | null;
export type Statement = [sql: string, params?: SqlValue[]];
export type Row = Record<string, unknown>;

export interface Database {
  read(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** One transaction. It resolves once it is on disk, and changes nothing if it fails. */
  write(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

/** Migration n takes a file from `user_version` n - 1 to n. A released one never changes. */
export type Migrations = readonly (readonly string[])[];

/** Without it, SQLite leaves deleted text in the file. */
export const SECURE_DELETE = 'PRAGMA secure_delete = ON';
