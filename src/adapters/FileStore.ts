/** Paths are absolute and have no `file://` scheme. No method creates a missing parent directory. */
export interface FileStore {
  /** Persistent. Its location can change between launches, so store paths relative to it. */
  readonly documentsDirectory: string;
  /** The OS may purge it. Android shares files only from here. */
  readonly cacheDirectory: string;
  /** Returns a URI that `Image` can load. For a missing file, `Image` reports an error. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Creates `path` and its ancestors. Resolves if it exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty array when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Maps the name of each file in `directory` to its byte count. Empty when it does not exist. */
  getFileSizes(directory: string): Promise<Map<string, number>>;
  /** Replaces an existing `destinationPath`. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces an existing `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Resolves if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
