import type { SqlExecutor } from '../adapters/Database';
import type { Suggestion } from '../domain/suggestion';

/** Replaces the row of the same photo and field. Stores nothing for a photo that has no row. */
export function upsertSuggestion(
  transaction: SqlExecutor,
  { photoId, field, value, confidence }: Suggestion,
  isAccepted: boolean,
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO ai_suggestions (record_id, photo_id, field, value, confidence, accepted)
     SELECT record_id, id, ?, ?, ?, ? FROM photos WHERE id = ?`,
    [field, value, confidence, Number(isAccepted), photoId],
  );
}
