import type { PhotoRole } from '../domain/photo';
import type { RecordDraft } from '../domain/recordDraft';
import { deleteRecord } from '../services/records/deleteRecord';
import { attachPhotos, removePhoto, setPhotoRole } from '../services/records/recordPhotos';
import { saveRecord } from '../services/records/saveRecord';
import { useSaveMutation, useWriteMutation } from './useWriteMutation';

export function useSaveRecord() {
  return useSaveMutation(saveRecord);
}

export function useDeleteRecord() {
  return useWriteMutation(deleteRecord, 'Couldn’t delete the record. Try again.');
}

export function useAttachPhotos() {
  return useWriteMutation(
    (dependencies, { recordId, draft }: { recordId: string; draft: RecordDraft }) =>
      attachPhotos(dependencies, recordId, draft),
    'Couldn’t add the photo. Try again.',
  );
}

export function useSetPhotoRole(recordId: string) {
  return useWriteMutation(
    (dependencies, { photoId, role }: { photoId: string; role: PhotoRole }) =>
      setPhotoRole(dependencies, recordId, photoId, role),
    'Couldn’t change the photo. Try again.',
  );
}

export function useRemovePhoto(recordId: string) {
  return useWriteMutation(
    (dependencies, photoId: string) => removePhoto(dependencies, recordId, photoId),
    'Couldn’t remove the photo. Try again.',
  );
}
