export interface ArchiveEntry {
  /** As written in the archive; not sanitized. */
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ProgressOptions {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Works on files, so photos never enter JavaScript memory. Run one operation at a time. */
export interface Archiver {
  /** Puts the contents of `sourceDirectory` at the root of a new zip file. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    options?: ProgressOptions,
  ): Promise<void>;
  /** Rejects when `archivePath` is not a complete zip file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /**
   * Extracts `entryPaths` and verifies their checksums. A directory's path selects its contents.
   * Pass few paths, because each entry is compared with each of them. Rejects if nothing matches.
   */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
    options?: ProgressOptions,
  ): Promise<void>;
  /** Returns the path to which `extractEntries` writes the entry with `entryPath`. */
  getExtractedPath(outputDirectory: string, entryPath: string): string;
}
