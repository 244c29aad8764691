import type { Photo, PhotoRole } from './photo';
import type { RecordFormValues } from './recordForm';

/** A record as it stands in the capture flow or the editor, before Save. */
export interface RecordDraft {
  /** Names the draft's directory. A new record takes it as its id, so a repeated Save is idempotent. */
  id: string;
  /** The record being edited, or null for a new one. */
  recordId: string | null;
  values: RecordFormValues;
  photos: Photo[];
}

/** What a draft starts from. `role` preselects the role of its new photos. */
export type DraftOrigin =
  | { type: 'capture'; role?: PhotoRole }
  | { type: 'title'; title: string }
  | { type: 'serviceEntry'; parentRecordId: string }
  | { type: 'edit'; recordId: string }
  | { type: 'attachment'; recordId: string; role?: PhotoRole }
  | { type: 'recovered'; draftId: string };
