export interface DocumentPicker {
  /** Returns the path of a temporary copy, which the caller deletes, or null when cancelled. */
  selectZipFile(): Promise<string | null>;
}
