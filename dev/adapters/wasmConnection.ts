import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/adapters/Database';

/** Adapts SQLite's WebAssembly build. Closing keeps `wasmDatabase`, which stands in for the file. */
export function createWasmConnection(wasmDatabase: WasmDatabase): SqlConnection {
  return {
    async runStatement(sql, parameters) {
      const rows = wasmDatabase.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
      // The library's rows have no prototype; op-sqlite returns plain objects.
      return rows.map(row => ({ ...row }));
    },
    close: () => undefined,
  };
}
