import type { Dependencies } from '../../adapters/Adapters';
import type { PickerResult } from '../../adapters/PhotoPicker';
import type { PhotoSource } from '../../domain/photo';

export type PhotoSourceResult = PickerResult | { status: 'denied' | 'blocked' };

/** Requests the permission for `source`, then opens it for at most `limit` photos. */
export async function openPhotoSource(
  { permissions, photoPicker }: Pick<Dependencies, 'permissions' | 'photoPicker'>,
  source: PhotoSource,
  limit: number,
): Promise<PhotoSourceResult> {
  const status = await permissions.requestPermission(source);
  if (status !== 'granted') return { status };
  return source === 'camera' ? photoPicker.takePhoto() : photoPicker.selectPhotos(limit);
}
