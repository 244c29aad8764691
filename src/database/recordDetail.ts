import type { SqlExecutor } from '../adapters/Database';
import type { PaintDetail, RecordDetail, ServiceEntry } from '../domain/record';
import { listPhotos } from './photos';

type RecordRow = Omit<RecordDetail, 'paint' | 'tagNames' | 'photos' | 'serviceEntries'>;

export async function hasRecord(database: SqlExecutor, recordId: string): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM records WHERE id = ?', [recordId]);
  return rows.length > 0;
}

async function getPaintDetail(database: SqlExecutor, recordId: string) {
  const [paint] = await database.query<PaintDetail>(
    `SELECT paint_brand AS paintBrand, color_name AS colorName, color_code AS colorCode, sheen
     FROM paint_details WHERE record_id = ?`,
    [recordId],
  );
  return paint ?? null;
}

async function listTagNames(database: SqlExecutor, recordId: string) {
  const tags = await database.query<{ name: string }>(
    'SELECT name FROM record_tags JOIN tags ON tags.id = tag_id WHERE record_id = ? ORDER BY name_key',
    [recordId],
  );
  return tags.map(tag => tag.name);
}

function listServiceEntries(database: SqlExecutor, recordId: string) {
  return database.query<ServiceEntry>(
    `SELECT id, title, event_date AS eventDate, cost_cents AS costCents, currency,
       contractor_name AS contractorName, contractor_phone AS contractorPhone
     FROM records WHERE parent_record_id = ? ORDER BY event_date DESC, row_id DESC`,
    [recordId],
  );
}

export async function getRecordDetail(
  database: SqlExecutor,
  recordId: string,
): Promise<RecordDetail | null> {
  const [record] = await database.query<RecordRow>(
    `SELECT id, kind, title, room_id AS roomId, brand, model, serial, event_date AS eventDate,
       cost_cents AS costCents, currency, warranty_expires AS warrantyExpires,
       contractor_name AS contractorName, contractor_phone AS contractorPhone, notes,
       parent_record_id AS parentRecordId, created_at AS createdAt, updated_at AS updatedAt,
       (SELECT name FROM rooms WHERE id = record.room_id) AS roomName,
       (SELECT title FROM records WHERE id = record.parent_record_id) AS parentTitle,
       (SELECT count(*) FROM maintenance_tasks WHERE record_id = record.id) AS taskCount
     FROM records AS record WHERE id = ?`,
    [recordId],
  );
  if (!record) return null;
  return {
    ...record,
    paint: await getPaintDetail(database, recordId),
    tagNames: await listTagNames(database, recordId),
    photos: await listPhotos(database, recordId),
    serviceEntries: await listServiceEntries(database, recordId),
  };
}
