import { v4 as createUuid } from 'uuid';
import type { Dependencies } from '../../adapters/Adapters';
import type { SqlExecutor } from '../../adapters/Database';
import { getRecordDetail } from '../../database/recordDetail';
import { getSettings } from '../../database/settings';
import { toCalendarDate } from '../../domain/calendarDate';
import type { Photo } from '../../domain/photo';
import type { DraftOrigin, DraftPhoto, RecordDraft } from '../../domain/recordDraft';
import {
  createEmptyFormValues,
  toFormValues,
  type RecordFormValues,
} from '../../domain/recordForm';
import { isStagedPhoto } from '../files/paths';
import { RecordNotFoundError } from '../records/recordErrors';
import { readDraft } from './draftStore';

type DraftDependencies = Pick<Dependencies, 'database' | 'fileStore' | 'clock'>;

/** Returns the saved state of the record, or an empty record if `recordId` matches none. */
export async function loadBaseline(
  database: SqlExecutor,
  recordId: string | null,
): Promise<Omit<RecordDraft, 'id'>> {
  const record = recordId === null ? null : await getRecordDetail(database, recordId);
  if (record) return { recordId, values: toFormValues(record), photos: record.photos };

  const { defaultCurrency } = await getSettings(database);
  return { recordId: null, values: createEmptyFormValues(defaultCurrency), photos: [] };
}

/** A saved label may be a receipt whose role was never changed. Any other saved role stays. */
function markDefaultRole(photo: Photo): DraftPhoto {
  return photo.role === 'label' ? { ...photo, defaultRole: 'label' } : photo;
}

async function createNewDraft(
  database: SqlExecutor,
  initialValues: Partial<RecordFormValues>,
): Promise<RecordDraft> {
  const baseline = await loadBaseline(database, null);
  return { ...baseline, id: createUuid(), values: { ...baseline.values, ...initialValues } };
}

/** Adds the draft's staged photos to the record's current ones, which may have changed since. */
async function loadStoredDraft(
  { database, fileStore }: DraftDependencies,
  draftId: string,
): Promise<RecordDraft> {
  const draft = await readDraft(fileStore, draftId);
  if (!draft) throw new Error(`No stored draft has id "${draftId}"`);

  const baseline = await loadBaseline(database, draft.recordId);
  const photos = [...baseline.photos, ...draft.photos.filter(isStagedPhoto)];
  return {
    id: draftId,
    recordId: baseline.recordId,
    values: { ...baseline.values, ...draft.values },
    isKindChosen: draft.isKindChosen,
    // A rotated photo has the id of its original and replaces it.
    photos: [...new Map(photos.map(photo => [photo.id, photo])).values()],
  };
}

export async function openDraft(
  dependencies: DraftDependencies,
  origin: DraftOrigin,
): Promise<RecordDraft> {
  const { database, clock } = dependencies;
  switch (origin.type) {
    case 'capture':
      return createNewDraft(database, {});
    case 'title':
      return createNewDraft(database, { title: origin.title });
    case 'serviceEntry':
      return createNewDraft(database, {
        kind: 'repair',
        parentRecordId: origin.parentRecordId,
        roomName: (await getRecordDetail(database, origin.parentRecordId))?.roomName ?? null,
        eventDate: toCalendarDate(clock.getCurrentTime()),
      });
    case 'attachment':
    case 'edit': {
      const baseline = await loadBaseline(database, origin.recordId);
      if (baseline.recordId === null) throw new RecordNotFoundError(origin.recordId);
      return { ...baseline, id: createUuid(), photos: baseline.photos.map(markDefaultRole) };
    }
    case 'recovered':
      return loadStoredDraft(dependencies, origin.draftId);
  }
}
