import type { Dependencies } from '../../adapters/Adapters';
import { MAX_PHOTO_COUNT } from '../../domain/photo';
import { toDraftPhoto, type RecordDraft } from '../../domain/recordDraft';
import { isStagedPhoto } from '../files/paths';
import { deleteDraft, listDraftIds, readDraft, writeDraft, type StoredDraft } from './draftStore';
import { loadBaseline } from './openDraft';
import { stagePhotos } from './stagePhotos';

/** Stages the photo that the camera took after the OS killed the process, if there is one. */
async function appendInterruptedPhoto(
  dependencies: Dependencies,
  draft: StoredDraft,
): Promise<StoredDraft> {
  const role = draft.pendingPhotoRole;
  if (role === null || draft.photos.length >= MAX_PHOTO_COUNT) return draft;
  const path = await dependencies.photoPicker.findInterruptedPhoto(new Date(draft.storedAt));
  if (path === null) return draft;

  const { photos } = await stagePhotos(dependencies, {
    draftId: draft.id,
    sourcePaths: [path],
    role,
  });
  const newPhotos = photos.map(photo => toDraftPhoto(photo, draft.values.kind));
  return { ...draft, photos: [...draft.photos, ...newPhotos] };
}

async function hasUnsavedContent({ database }: Dependencies, draft: RecordDraft): Promise<boolean> {
  if (draft.photos.some(isStagedPhoto)) return true;
  const baseline = await loadBaseline(database, draft.recordId);
  return (
    JSON.stringify(baseline.values) !== JSON.stringify({ ...baseline.values, ...draft.values })
  );
}

/**
 * Returns the most recent draft that a killed process left behind. Deletes drafts without content
 * and the picker's temporary files. Call once per launch.
 */
export async function recoverDraft(dependencies: Dependencies): Promise<RecordDraft | null> {
  const { fileStore, photoPicker } = dependencies;
  let latestDraft: StoredDraft | null = null;

  for (const draftId of await listDraftIds(fileStore)) {
    const storedDraft = await readDraft(fileStore, draftId);
    const draft = storedDraft && (await appendInterruptedPhoto(dependencies, storedDraft));
    if (!draft || !(await hasUnsavedContent(dependencies, draft))) {
      await deleteDraft(fileStore, draftId);
      continue;
    }
    if (draft.pendingPhotoRole !== null) await writeDraft(dependencies, draft);
    if (!latestDraft || draft.storedAt > latestDraft.storedAt) latestDraft = draft;
  }
  await photoPicker.deleteTemporaryFiles();
  return latestDraft;
}
