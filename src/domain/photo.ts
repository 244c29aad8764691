export const PHOTO_ROLES = ['label', 'receipt', 'invoice', 'paint_lid', 'other'] as const;
export type PhotoRole = (typeof PHOTO_ROLES)[number];

export const PHOTO_ROLE_LABELS: Record<PhotoRole, string> = {
  label: 'Label',
  receipt: 'Receipt',
  invoice: 'Invoice',
  paint_lid: 'Paint lid',
  other: 'Other',
};

export const MAX_PHOTO_COUNT = 10;

export type PhotoSource = 'camera' | 'library';
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Photo {
  id: string;
  /** Relative to the documents directory. */
  filePath: string;
  /** Relative to the documents directory. */
  thumbnailPath: string;
  role: PhotoRole;
  width: number;
  height: number;
  /** An ISO 8601 timestamp. */
  createdAt: string;
}

/** Returns the first receipt, else the first invoice. */
export function findProofOfPurchase(photos: Photo[]): Photo | undefined {
  return (
    photos.find(photo => photo.role === 'receipt') ?? photos.find(photo => photo.role === 'invoice')
  );
}

/** Formats the accessible name of one of `photos`, such as "Receipt photo, 2 of 3". */
export function formatPhotoLabel(photo: Photo, photos: Photo[]): string {
  return `${PHOTO_ROLE_LABELS[photo.role]} photo, ${photos.indexOf(photo) + 1} of ${photos.length}`;
}
