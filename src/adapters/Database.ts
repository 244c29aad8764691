import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** Runs one statement per call, with `parameters` bound to its `?` or `?N` placeholders. */
export interface SqlExecutor {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use its
   * `transaction` parameter: a call on the database itself waits for the transaction and deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** An open SQLite connection, as a driver provides it. */
export interface SqlConnection {
  runStatement(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): void;
}

/** Serializes all access to `connection`, so no statement joins another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.runStatement(sql, parameters) as Promise<Row[]>,
    async execute(sql, parameters = []) {
      await connection.runStatement(sql, parameters);
    },
  };

  async function runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>) {
    await executor.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation(executor);
      await executor.execute('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL and similar errors SQLite has already rolled back, and ROLLBACK fails.
      await executor.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    query: (sql, parameters) => mutex.runExclusive(() => executor.query(sql, parameters)),
    execute: (sql, parameters) => mutex.runExclusive(() => executor.execute(sql, parameters)),
    runTransaction: operation => mutex.runExclusive(() => runTransaction(operation)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
