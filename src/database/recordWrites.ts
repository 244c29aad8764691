import type { SqlExecutor } from '../adapters/Database';
import type { RecordInput } from '../domain/recordForm';
import { getSortKey } from '../domain/text';
import { findOrCreateCategory } from './categories';
import { hasRecord } from './recordDetail';
import { indexRecords, removeFromIndex } from './searchIndex';

async function replacePaintDetail(transaction: SqlExecutor, recordId: string, input: RecordInput) {
  await transaction.execute('DELETE FROM paint_details WHERE record_id = ?', [recordId]);
  if (input.kind !== 'paint') return;
  await transaction.execute(
    `INSERT INTO paint_details (record_id, paint_brand, color_name, color_code, sheen)
     VALUES (?, ?, ?, ?, ?)`,
    [recordId, input.brand ?? '', input.colorName, input.colorCode, input.sheen],
  );
}

async function replaceTags(transaction: SqlExecutor, recordId: string, tagNames: string[]) {
  await transaction.execute('DELETE FROM record_tags WHERE record_id = ?', [recordId]);
  for (const tagName of tagNames) {
    const tagId = await findOrCreateCategory(transaction, 'tag', tagName);
    await transaction.execute('INSERT OR IGNORE INTO record_tags VALUES (?, ?)', [recordId, tagId]);
  }
}

/** Only a repair has a parent, and the parent may have been deleted while the draft was open. */
async function resolveParentId(transaction: SqlExecutor, { kind, parentRecordId }: RecordInput) {
  if (kind !== 'repair' || parentRecordId === null) return null;
  return (await hasRecord(transaction, parentRecordId)) ? parentRecordId : null;
}

/** Inserts or updates a record with its room, tags, paint detail and search index entry. */
export async function upsertRecord(
  transaction: SqlExecutor,
  recordId: string,
  input: RecordInput,
  timestamp: string,
): Promise<void> {
  const row = {
    kind: input.kind,
    title: input.title,
    title_key: getSortKey(input.title),
    room_id: input.roomName && (await findOrCreateCategory(transaction, 'room', input.roomName)),
    brand: input.kind === 'paint' ? null : input.brand,
    model: input.model,
    serial: input.serial,
    event_date: input.eventDate,
    cost_cents: input.cost.minorUnits,
    currency: input.cost.currency,
    warranty_expires: input.warrantyExpires,
    contractor_name: input.contractorName,
    contractor_phone: input.contractorPhone,
    notes: input.notes,
    parent_record_id: await resolveParentId(transaction, input),
    updated_at: timestamp,
  };
  const columns = Object.keys(row);
  await transaction.execute(
    `INSERT INTO records (id, created_at, ${columns.join(', ')})
     VALUES (?, ?, ${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map(name => `${name} = excluded.${name}`).join(', ')}`,
    [recordId, timestamp, ...Object.values(row)],
  );
  await replacePaintDetail(transaction, recordId, input);
  await replaceTags(transaction, recordId, input.tagNames);
  await indexRecords(transaction, [recordId]);
}

export function setRecordUpdatedAt(
  transaction: SqlExecutor,
  recordId: string,
  timestamp: string,
): Promise<void> {
  return transaction.execute('UPDATE records SET updated_at = ? WHERE id = ?', [
    timestamp,
    recordId,
  ]);
}

/** Foreign keys delete the record's photos and suggestions, and unlink its repairs and tasks. */
export async function deleteRecordRow(transaction: SqlExecutor, recordId: string): Promise<void> {
  await removeFromIndex(transaction, [recordId]);
  await transaction.execute('DELETE FROM records WHERE id = ?', [recordId]);
}
