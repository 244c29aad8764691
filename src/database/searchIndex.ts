import type { SqlExecutor } from '../adapters/Database';

/** Call before the records' rows are deleted. */
export function removeFromIndex(transaction: SqlExecutor, recordIds: string[]): Promise<void> {
  return transaction.execute(
    `DELETE FROM record_search WHERE rowid IN
       (SELECT row_id FROM records WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(recordIds)],
  );
}

/** Call in the transaction that changed the records, their room names or their tag names. */
export async function indexRecords(transaction: SqlExecutor, recordIds: string[]): Promise<void> {
  await removeFromIndex(transaction, recordIds);
  await transaction.execute(
    `INSERT INTO record_search (rowid, primary_text, secondary_text)
     SELECT row_id, concat_ws(' ', title, brand, model, paint_brand),
       concat_ws(' ', serial, rooms.name, notes, contractor_name, color_name, color_code, sheen,
         (SELECT group_concat(name, ' ') FROM record_tags JOIN tags ON tags.id = tag_id
          WHERE record_tags.record_id = record.id))
     FROM records AS record
     LEFT JOIN rooms ON rooms.id = room_id
     LEFT JOIN paint_details ON paint_details.record_id = record.id
     WHERE record.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordIds)],
  );
}
