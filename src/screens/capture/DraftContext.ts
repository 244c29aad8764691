import { createContext } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { Photo, PhotoSource } from '../../domain/photo';
import type { DraftOrigin } from '../../domain/recordDraft';
import type { useDraftPhotos } from '../../hooks/useDraftPhotos';
import type { useDraftReading } from '../../hooks/useDraftReading';
import type { useDraftSuggestions } from '../../hooks/useDraftSuggestions';

/** The draft's photos, AI reading and exits. Its values are in the surrounding `FormProvider`. */
export interface DraftController
  extends
    Omit<ReturnType<typeof useDraftPhotos>, 'addPhotos'>,
    ReturnType<typeof useDraftSuggestions>,
    ReturnType<typeof useDraftReading> {
  origin: DraftOrigin;
  isNewRecord: boolean;
  /** Resolves to the photos that were added. */
  addPhotos: (source: PhotoSource) => Promise<Photo[]>;
  /** Leaves the draft's screens, after a confirmation if there are changes. */
  closeDraft: () => void;
  /** Leaves the draft's screens after it was saved to the record with `recordId`. */
  completeDraft: (recordId: string) => void;
}

export const DraftContext = createContext<DraftController | null>(null);

export function useDraft(): DraftController {
  return useRequiredContext(DraftContext, 'DraftContext');
}
