import type { PermissionStatus, PhotoSource } from '../domain/photo';

export interface Permissions {
  /** Never prompts. Android reports a blocked permission as `denied` here. */
  checkPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Prompts unless the permission is already granted or blocked. */
  requestPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
