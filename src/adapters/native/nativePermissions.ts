import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
} from 'react-native-permissions';
import type { PermissionStatus, PhotoSource } from '../../domain/photo';
import type { Permissions } from '../Permissions';

/** Returns null for Android's system photo picker, which needs no permission. */
function getPermission(source: PhotoSource): Permission | null {
  if (Platform.OS === 'android') return source === 'camera' ? PERMISSIONS.ANDROID.CAMERA : null;
  return source === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY;
}

async function getStatus(
  source: PhotoSource,
  queryStatus: typeof check,
): Promise<PermissionStatus> {
  const permission = getPermission(source);
  if (permission === null) return 'granted';
  const status = await queryStatus(permission);
  // The iOS photo picker shows the whole library even under limited access.
  return status === 'limited' ? 'granted' : status;
}

export const nativePermissions: Permissions = {
  checkPermission: source => getStatus(source, check),
  requestPermission: source => getStatus(source, request),
  openSettings: () => openSettings('application'),
};
