import type { Dependencies } from '../../adapters/Adapters';
import type { ArchiveEntry, ProgressOptions } from '../../adapters/Archiver';
import { DamagedExportError, RefusedExportError } from '../../domain/archive/exportErrors';
import { MANIFEST_PATH } from '../../domain/archive/exportFormat';
import { classifyWriteError, StorageFullError } from '../files/storageErrors';

/** An absolute path, a drive letter or a `..` segment. A lone `/` is only the zip's root. */
const ESCAPING_PATH = /^\/.|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Every `path` is relative to the export's manifest, and names a file or a directory. */
export interface ArchiveReader {
  /** Returns the uncompressed size that the zip declares. */
  getByteCount(paths: string[]): number;
  extractPaths(paths: string[], options?: ProgressOptions): Promise<void>;
  /** Maps each file of `paths` to its absolute path after extraction. */
  locateFiles(paths: string[]): Map<string, string>;
  /** Reads an extracted file, once. */
  takeText(path: string): Promise<string>;
}

function getNormalizedPath(entry: ArchiveEntry): string {
  return entry.path.replaceAll('\\', '/');
}

/** Returns the manifest's directory. Zipping an unzipped export again usually adds one. */
function findRootPrefix(entries: ArchiveEntry[]): string {
  const paths = entries.map(getNormalizedPath);
  const escapingPath = paths.find(path => ESCAPING_PATH.test(path));
  if (escapingPath) throw new RefusedExportError('unsafePath', `entry path is "${escapingPath}"`);

  const [manifestPath, otherPath] = paths.filter(path => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestPath) throw new RefusedExportError('foreign', `no entry is ${MANIFEST_PATH}`);
  if (otherPath) throw new RefusedExportError('ambiguous', `second manifest is "${otherPath}"`);
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** Checks the entries of the zip at `archivePath`, and returns a reader of the export in it. */
export async function openArchive(
  { archiver, fileStore }: Pick<Dependencies, 'archiver' | 'fileStore'>,
  archivePath: string,
  temporaryDirectory: string,
): Promise<ArchiveReader> {
  const entries = await archiver.listEntries(archivePath).catch((error: unknown) => {
    throw new RefusedExportError('unreadable', String(error));
  });
  const rootPrefix = findRootPrefix(entries);
  if (entries.some(entry => entry.isEncrypted)) {
    throw new RefusedExportError('encrypted', 'an entry has isEncrypted true');
  }

  const outputDirectory = `${temporaryDirectory}/extracted`;
  const files = new Map(
    entries
      .filter(entry => !entry.isDirectory && getNormalizedPath(entry).startsWith(rootPrefix))
      .map(entry => [getNormalizedPath(entry).slice(rootPrefix.length), entry]),
  );
  const selectFiles = (paths: string[]) =>
    [...files].filter(([filePath]) => paths.some(path => `${filePath}/`.startsWith(`${path}/`)));
  const locateEntry = (entry: ArchiveEntry) =>
    archiver.getExtractedPath(outputDirectory, entry.path);

  return {
    getByteCount: paths => selectFiles(paths).reduce((sum, [, entry]) => sum + entry.byteCount, 0),

    locateFiles: paths =>
      new Map(selectFiles(paths).map(([path, entry]) => [path, locateEntry(entry)])),

    async extractPaths(paths, options) {
      if (selectFiles(paths).length === 0) return;
      const entryPaths = paths.map(path => rootPrefix + path);
      try {
        await archiver.extractEntries(archivePath, entryPaths, outputDirectory, options);
      } catch (error) {
        const cause = await classifyWriteError(fileStore, error);
        if (cause instanceof StorageFullError || options?.signal?.aborted) throw cause;
        throw new RefusedExportError('corrupt', String(error));
      }
    },

    async takeText(path) {
      const entry = files.get(path);
      if (!entry) throw new DamagedExportError(`${path} is missing`);
      // Android reads a path as a URI, which fails if the zip's directory name has "#" or "%".
      const readablePath = `${temporaryDirectory}/current.json`;
      await fileStore.moveFile(locateEntry(entry), readablePath);
      return fileStore.readText(readablePath).catch(() => {
        throw new DamagedExportError(`${path} can’t be read as UTF-8 text`);
      });
    },
  };
}
