import type { Category } from '../category';
import { MAX_PHOTO_COUNT } from '../photo';
import { getNameKey } from '../text';
import type { Tables } from './exportTables';

function collectIds(rows: { id: string }[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

function excludeStoredRows<Row extends { id: string }>(rows: Row[], storedRows: Row[]): Row[] {
  const storedIds = collectIds(storedRows);
  return rows.filter(row => !storedIds.has(row.id));
}

/** Matches by name, then by id for a category that was renamed after the export. */
function matchCategories(exportedCategories: Category[], storedCategories: Category[]) {
  const storedIds = collectIds(storedCategories);
  const idsByNameKey = new Map(storedCategories.map(({ id, name }) => [getNameKey(name), id]));
  const matchedIds = new Map<string, string>();
  const newCategories: Category[] = [];
  for (const category of exportedCategories) {
    const nameKey = getNameKey(category.name);
    const matchedId = idsByNameKey.get(nameKey);
    if (matchedId) {
      matchedIds.set(category.id, matchedId);
    } else if (!storedIds.has(category.id)) {
      newCategories.push(category);
      idsByNameKey.set(nameKey, category.id);
    }
  }
  return { newCategories, resolveId: (id: string) => matchedIds.get(id) ?? id };
}

/** Places new photos after a record's stored ones, up to the limit. */
function appendPhotos(newPhotos: Tables['photos'], storedPhotos: Tables['photos']) {
  const countsByRecordId = new Map<string, number>();
  function takeSortIndex(recordId: string) {
    const count = countsByRecordId.get(recordId) ?? 0;
    countsByRecordId.set(recordId, count + 1);
    return count;
  }
  storedPhotos.forEach(photo => takeSortIndex(photo.recordId));
  return [...newPhotos]
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(photo => ({ ...photo, sortIndex: takeSortIndex(photo.recordId) }))
    .filter(photo => photo.sortIndex < MAX_PHOTO_COUNT);
}

export interface NewRowSelection {
  newRows: Tables;
  /** Photos that are left out because their record is at `MAX_PHOTO_COUNT`. */
  excessPhotoCount: number;
}

/**
 * Returns the rows of `exported` that `stored` lacks. A stored record keeps its fields, tags and
 * paint details, and a stored task its due date; they only gain photos and completions.
 */
export function selectNewRows(exported: Tables, stored: Tables): NewRowSelection {
  const rooms = matchCategories(exported.rooms, stored.rooms);
  const tags = matchCategories(exported.tags, stored.tags);
  const records = excludeStoredRows(exported.records, stored.records);
  const recordIds = collectIds(records);
  const candidatePhotos = excludeStoredRows(exported.photos, stored.photos);
  const photos = appendPhotos(candidatePhotos, stored.photos);
  const photoIds = collectIds(photos);
  const recordTags = exported.recordTags
    .filter(({ recordId }) => recordIds.has(recordId))
    .map(({ recordId, tagId }) => ({ recordId, tagId: tags.resolveId(tagId) }));

  return {
    excessPhotoCount: candidatePhotos.length - photos.length,
    newRows: {
      rooms: rooms.newCategories,
      tags: tags.newCategories,
      records: records.map(row => ({ ...row, roomId: row.roomId && rooms.resolveId(row.roomId) })),
      paintDetails: exported.paintDetails.filter(({ recordId }) => recordIds.has(recordId)),
      // Two exported tags can resolve to the same stored tag.
      recordTags: [
        ...new Map(recordTags.map(row => [`${row.recordId}/${row.tagId}`, row])).values(),
      ],
      photos,
      aiSuggestions: exported.aiSuggestions.filter(({ photoId }) => photoIds.has(photoId)),
      maintenanceTasks: excludeStoredRows(exported.maintenanceTasks, stored.maintenanceTasks),
      taskCompletions: excludeStoredRows(exported.taskCompletions, stored.taskCompletions),
    },
  };
}
