import type { Photo, PhotoRole } from './photo';
import { getDefaultPhotoRole } from './photoKinds';
import type { RecordKind } from './record';
import type { RecordFormValues } from './recordForm';
import { replaceFieldValue, type Suggestion } from './suggestion';

export interface DraftPhoto extends Photo {
  /** The role that the photo got by default. Absent once the user has chosen one. */
  defaultRole?: PhotoRole;
}

/** A record as it stands in the capture flow or the editor, before Save. */
export interface RecordDraft {
  /** Names the draft's directory. A new record takes it as its id, so a repeated Save is idempotent. */
  id: string;
  /** The record being edited, or null for a new one. */
  recordId: string | null;
  values: RecordFormValues;
  photos: DraftPhoto[];
  /** True once the user has chosen or confirmed the kind. */
  isKindChosen?: boolean;
  /** Oldest first. */
  suggestions?: Suggestion[];
}

/** The parts of a draft that its form holds. */
export type DraftFields = Pick<RecordDraft, 'values' | 'isKindChosen' | 'suggestions'>;

/** What a draft starts from. `role` preselects the role of its new photos. */
export type DraftOrigin =
  | { type: 'capture'; role?: PhotoRole }
  | { type: 'title'; title: string }
  | { type: 'serviceEntry'; parentRecordId: string }
  | { type: 'edit'; recordId: string }
  | { type: 'attachment'; recordId: string; role?: PhotoRole }
  | { type: 'recovered'; draftId: string };

/** Converts a new photo of a `kind` record. Any role but the default was requested by the user. */
export function toDraftPhoto(photo: Photo, kind: RecordKind): DraftPhoto {
  return photo.role === getDefaultPhotoRole(kind) ? { ...photo, defaultRole: photo.role } : photo;
}

/** When true, neither a photo's role nor a reading changes the draft's kind. */
export function isKindFinal(draft: RecordDraft): boolean {
  const { recordId, values, isKindChosen = false, suggestions = [] } = draft;
  return (
    recordId !== null ||
    values.parentRecordId !== null ||
    isKindChosen ||
    suggestions.some(({ field }) => field === 'kind')
  );
}

/**
 * Returns `draft` without its suggestions. The unconfirmed ones are undone, and so is the role that
 * their reading gave its photo.
 */
export function revertPendingSuggestions({ suggestions = [], ...draft }: RecordDraft): RecordDraft {
  const pendingSuggestions = suggestions.filter(({ isPending }) => isPending);
  return {
    ...draft,
    values: pendingSuggestions.reduce(
      (values, { field, previousValue }) => replaceFieldValue(values, field, previousValue),
      draft.values,
    ),
    photos: draft.photos.map(photo =>
      pendingSuggestions.some(({ photoId }) => photoId === photo.id)
        ? { ...photo, role: photo.defaultRole ?? photo.role }
        : photo,
    ),
  };
}
