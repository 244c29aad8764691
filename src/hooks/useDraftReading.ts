import { useState } from 'react';
import type { ReadingField } from '../../contracts/reading';
import { useDependencies } from '../contexts/DependenciesContext';
import { applyReading } from '../domain/applyReading';
import type { DraftPhoto } from '../domain/recordDraft';
import { extractPhotoFields } from '../services/reading/extractPhotoFields';
import type { useDraftPhotos } from './useDraftPhotos';
import type { useDraftSuggestions } from './useDraftSuggestions';

/** Why the latest reading filled in nothing. */
export interface ReadingProblem {
  photoId: string;
  reason: 'failed' | 'noFields' | 'noNewFields';
}

/** Reads a draft's photos into its form. Consent for a photo lasts as long as the draft is open. */
export function useDraftReading(
  { getDraft, updatePhoto }: ReturnType<typeof useDraftPhotos>,
  { addSuggestions }: ReturnType<typeof useDraftSuggestions>,
) {
  const dependencies = useDependencies();
  const [consentedPhotoIds, setConsentedPhotoIds] = useState<string[]>([]);
  // A photo whose reading failed counts as read, because its problem offers the retry.
  const [readPhotoIds, setReadPhotoIds] = useState<string[]>([]);
  const [readingProblem, setReadingProblem] = useState<ReadingProblem | null>(null);

  function fillDraft(photo: DraftPhoto, fields: ReadingField[]) {
    const reading = applyReading(getDraft(), photo, fields);
    addSuggestions(reading);
    if (reading.role !== photo.role) updatePhoto(photo.id, { role: reading.role });
    if (reading.suggestions.some(({ isPending }) => isPending)) return;

    const hasDetails = fields.some(({ field }) => field !== 'kind');
    setReadingProblem({ photoId: photo.id, reason: hasDetails ? 'noNewFields' : 'noFields' });
  }

  /** A failure becomes `readingProblem`. After `signal` aborts, the draft does not change. */
  async function readPhoto(photo: DraftPhoto, signal: AbortSignal) {
    setReadingProblem(null);
    const request = { photo, consentedPhotoIds, signal };
    const fields = await extractPhotoFields(dependencies, request).catch(() => null);
    if (signal.aborted) return;
    setReadPhotoIds(photoIds => [...photoIds, photo.id]);
    if (fields) fillDraft(photo, fields);
    else setReadingProblem({ photoId: photo.id, reason: 'failed' });
  }

  return {
    consentedPhotoIds,
    grantConsent: (photoId: string) => setConsentedPhotoIds(photoIds => [...photoIds, photoId]),
    readPhotoIds,
    readingProblem,
    readPhoto,
  };
}
