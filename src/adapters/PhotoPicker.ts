export type PickerResult =
  /** `paths` are temporary files, which the caller deletes. */
  | { status: 'selected'; paths: string[] }
  | { status: 'cancelled' }
  /** The device has no camera. */
  | { status: 'unavailable' };

/** Request the permission first. Any other picker failure rejects. */
export interface PhotoPicker {
  takePhoto(): Promise<PickerResult>;
  /** Returns at most `limit` paths. `limit` is at least 1. */
  selectPhotos(limit: number): Promise<PickerResult>;
  /**
   * Returns the temporary file of a camera photo that was taken at or after `since` and never
   * delivered, because the OS killed the process.
   */
  findInterruptedPhoto(since: Date): Promise<string | null>;
  /** Deletes the temporary files that a killed process left behind. */
  deleteTemporaryFiles(): Promise<void>;
}
