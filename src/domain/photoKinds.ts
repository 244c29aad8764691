import type { Photo, PhotoRole } from './photo';
import type { RecordKind } from './record';

/** In order of precedence: a label with a receipt describes an appliance. */
const ROLE_KIND_PAIRS: { role: PhotoRole; kind: RecordKind }[] = [
  { role: 'label', kind: 'appliance' },
  { role: 'paint_lid', kind: 'paint' },
  { role: 'invoice', kind: 'repair' },
  { role: 'receipt', kind: 'receipt' },
];

/** Returns the kind to preselect for a new record with `photos`. */
export function getKindForPhotos(photos: Pick<Photo, 'role'>[]): RecordKind {
  return (
    ROLE_KIND_PAIRS.find(({ role }) => photos.some(photo => photo.role === role))?.kind ?? 'other'
  );
}

/** Returns the role to preselect for a new photo of a `kind` record. */
export function getDefaultPhotoRole(kind: RecordKind): PhotoRole {
  return ROLE_KIND_PAIRS.find(pair => pair.kind === kind)?.role ?? 'other';
}
