export interface ArchiveEntry {
  /** As written in the archive; not sanitized. */
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  isDirectory: boolean;
}

export interface ArchiveOptions {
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
    options?: ArchiveOptions,
  ): Promise<void>;
  /** Rejects when `archivePath` is not a complete zip file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts only `entryPaths`, which must not be empty. */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
    options?: ArchiveOptions,
  ): Promise<void>;
}
