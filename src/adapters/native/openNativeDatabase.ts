import { open } from '@op-engineering/op-sqlite';
import { createDatabase, type Database } from '../Database';

/** The backup rules in android/app/src/main/res/xml and xml-v28 name this file. */
const DATABASE_FILE_NAME = 'gable.sqlite';

/**
 * op-sqlite binds a 32-bit integer as INTEGER and any other number as REAL. An INTEGER column
 * converts a whole REAL without loss.
 */
export async function openNativeDatabase(): Promise<Database> {
  const connection = open({ name: DATABASE_FILE_NAME });
  return createDatabase({
    async runStatement(sql, parameters) {
      const { rows } = await connection.execute(sql, parameters);
      return rows;
    },
    close: () => connection.close(),
  });
}
