import { createContext } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { Photo, PhotoSource } from '../../domain/photo';
import type { DraftOrigin } from '../../domain/recordDraft';
import type { useDraftPhotos } from '../../hooks/useDraftPhotos';

/** The draft's photos and exits. Its field values are in the surrounding `FormProvider`. */
export interface DraftController extends Omit<ReturnType<typeof useDraftPhotos>, 'addPhotos'> {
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
