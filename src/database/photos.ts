import type { SqlExecutor } from '../adapters/Database';
import type { Photo } from '../domain/photo';

/** Selects the thumbnail of the first photo of the table aliased as `record`. */
export const THUMBNAIL_COLUMN = `(
  SELECT thumbnail_path FROM photos WHERE photos.record_id = record.id ORDER BY sort_index LIMIT 1
) AS thumbnailPath`;

export function listPhotos(database: SqlExecutor, recordId: string): Promise<Photo[]> {
  return database.query<Photo>(
    `SELECT id, file_path AS filePath, thumbnail_path AS thumbnailPath, role, width, height,
       created_at AS createdAt
     FROM photos WHERE record_id = ? ORDER BY sort_index`,
    [recordId],
  );
}

/** Makes `photos`, in order, the only photo rows of the record. */
export async function replacePhotoRows(
  transaction: SqlExecutor,
  recordId: string,
  photos: Photo[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM photos WHERE record_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [recordId, JSON.stringify(photos.map(photo => photo.id))],
  );
  for (const [sortIndex, photo] of photos.entries()) {
    const { id, filePath, thumbnailPath, role, width, height, createdAt } = photo;
    await transaction.execute(
      `INSERT INTO photos
         (id, record_id, created_at, sort_index, file_path, thumbnail_path, role, width, height)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
       ON CONFLICT (id) DO UPDATE
         SET (sort_index, file_path, thumbnail_path, role, width, height) = (?4, ?5, ?6, ?7, ?8, ?9)`,
      [id, recordId, createdAt, sortIndex, filePath, thumbnailPath, role, width, height],
    );
  }
}
