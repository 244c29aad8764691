import { useRef, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { MAX_PHOTO_COUNT, type Photo, type PhotoRole, type PhotoSource } from '../domain/photo';
import {
  toDraftPhoto,
  type DraftFields,
  type DraftPhoto,
  type RecordDraft,
} from '../domain/recordDraft';
import { formatCount } from '../domain/text';
import { writeDraft } from '../services/capture/draftStore';
import { openPhotoSource } from '../services/capture/openPhotoSource';
import { stagePhotos, stageRotatedPhoto } from '../services/capture/stagePhotos';
import { isStagedPhoto } from '../services/files/paths';
import { useErrorToast } from './useErrorToast';
import { usePhotoAccessProblem } from './usePhotoAccessProblem';

export interface StagingProgress {
  completedCount: number;
  totalCount: number;
}

/** Holds a draft's photos. Each change is written to the draft's directory, never to the record. */
export function useDraftPhotos(initialDraft: RecordDraft, getDraftFields: () => DraftFields) {
  const dependencies = useDependencies();
  const showErrorToast = useErrorToast();
  const [photos, setPhotos] = useState(initialDraft.photos);
  const [progress, setProgress] = useState<StagingProgress | null>(null);
  const [accessProblem, setAccessProblem] = usePhotoAccessProblem();
  // Asynchronous operations read the photos here, because they outlive the render that started them.
  const photosRef = useRef(photos);
  const isBusyRef = useRef(false);

  function getDraft(): RecordDraft {
    return { ...initialDraft, ...getDraftFields(), photos: photosRef.current };
  }

  function updatePhotos(update: (currentPhotos: DraftPhoto[]) => DraftPhoto[]) {
    photosRef.current = update(photosRef.current);
    setPhotos(photosRef.current);
    // The draft in memory stays complete, and Save reports a storage problem.
    writeDraft(dependencies, getDraft()).catch(() => undefined);
  }

  function updatePhoto(photoId: string, changes: Partial<DraftPhoto>) {
    updatePhotos(currentPhotos =>
      currentPhotos.map(photo => (photo.id === photoId ? { ...photo, ...changes } : photo)),
    );
  }

  /** Skips `operation` while another one runs, since the picker supports one call at a time. */
  async function runExclusively<Result>(operation: () => Promise<Result>, errorMessage: string) {
    if (isBusyRef.current) return null;
    isBusyRef.current = true;
    try {
      return await operation();
    } catch (error) {
      showErrorToast(error, errorMessage);
      return null;
    } finally {
      isBusyRef.current = false;
      setProgress(null);
    }
  }

  async function capturePhotos(source: PhotoSource, role: PhotoRole, limit: number) {
    setAccessProblem(null);
    await writeDraft(dependencies, getDraft(), source === 'camera' ? role : null);
    const result = await openPhotoSource(dependencies, source, limit);
    if (result.status !== 'selected') {
      if (result.status !== 'cancelled') setAccessProblem({ source, status: result.status });
      return [];
    }

    const { photos: newPhotos, errors } = await stagePhotos(dependencies, {
      draftId: initialDraft.id,
      sourcePaths: result.paths,
      role,
      onProgress: completedCount =>
        setProgress({ completedCount, totalCount: result.paths.length }),
    });
    if (errors.length > 0) {
      const advice = newPhotos.length > 0 ? 'The rest were added.' : 'Try another one.';
      showErrorToast(
        errors.at(-1),
        `Couldn’t open ${formatCount(errors.length, 'photo')}. ${advice}`,
      );
    }
    return newPhotos;
  }

  async function addPhotos(source: PhotoSource, role: PhotoRole): Promise<Photo[]> {
    const limit = MAX_PHOTO_COUNT - photosRef.current.length;
    const newPhotos = await runExclusively(
      () => capturePhotos(source, role, limit),
      'Couldn’t get the photo. Try again.',
    );
    if (!newPhotos?.length) return [];
    const draftPhotos = newPhotos.map(photo => toDraftPhoto(photo, getDraft().values.kind));
    updatePhotos(currentPhotos => [...currentPhotos, ...draftPhotos]);
    return draftPhotos;
  }

  async function retakePhoto({ id, role }: Photo) {
    const newPhotos = await runExclusively(
      () => capturePhotos('camera', role, 1),
      'Couldn’t retake the photo. Try again.',
    );
    if (newPhotos?.[0]) updatePhoto(id, newPhotos[0]);
  }

  async function rotatePhoto(photo: Photo) {
    const files = await runExclusively(
      () => stageRotatedPhoto(dependencies, initialDraft.id, photo),
      'Couldn’t rotate the photo.',
    );
    if (files) updatePhoto(photo.id, files);
  }

  return {
    photos,
    stagedPhotos: photos.filter(isStagedPhoto),
    progress,
    accessProblem,
    clearAccessProblem: () => setAccessProblem(null),
    getDraft,
    addPhotos,
    retakePhoto,
    rotatePhoto,
    updatePhoto,
    setPhotoRole: (photoId: string, role: PhotoRole) =>
      updatePhoto(photoId, { role, defaultRole: undefined }),
    removePhoto: (photoId: string) =>
      updatePhotos(currentPhotos => currentPhotos.filter(photo => photo.id !== photoId)),
  };
}
