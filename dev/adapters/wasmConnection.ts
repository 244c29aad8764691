import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/adapters/Database';

/** Adapts SQLite's WebAssembly build. Closing keeps `wasmDatabase`, which stands in for the file. */
export function createWasmConnection(wasmDatabase: WasmDatabase): SqlConnection {
  return {
    async runStatement(sql, parameters) {
      // The library's object rows have no prototype, and fetch the column names again for each row.
      const columnNames: string[] = [];
      const rows = wasmDatabase.exec(sql, {
        bind: parameters,
        columnNames,
        rowMode: 'array',
        returnValue: 'resultRows',
      });
      return rows.map(row =>
        Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
      );
    },
    close: () => undefined,
  };
}
