import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ProgressOptions } from '../adapters/Archiver';
import { useDependencies } from '../contexts/DependenciesContext';
import { useCanEdit } from '../contexts/EntitlementContext';
import { countStoredRows } from '../database/archiveTables';
import { exportArchive, shareArchive } from '../services/archive/exportArchive';
import { previewRestore, restoreArchive, selectArchive } from '../services/archive/restoreArchive';
import type { UnpackedExport } from '../services/archive/unpackArchive';
import { deleteTemporaryPath } from '../services/files/temporaryDirectory';
import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useProgress } from './useProgress';
import { useWriteMutation } from './useWriteMutation';

export function useStoredRowCounts() {
  return useDatabaseQuery(queryKeys.exportSummary, countStoredRows);
}

export function useExportArchive() {
  const dependencies = useDependencies();
  return useProgress(
    useMutation({ mutationFn: (options: ProgressOptions) => exportArchive(dependencies, options) }),
  );
}

export function useShareArchive() {
  return useWriteMutation(shareArchive, 'Couldn’t open sharing. Try again.');
}

/** Picks and validates an export. Unmounting, or picking another, deletes its extracted files. */
export function useSelectArchive() {
  const dependencies = useDependencies();
  const selection = useProgress(
    useMutation({
      mutationFn: (options: ProgressOptions) => selectArchive(dependencies, options),
      // The result holds every row of the export.
      gcTime: 0,
    }),
  );
  const directory = selection.data?.directory;
  useEffect(() => {
    if (!directory) return;
    return () => void deleteTemporaryPath(dependencies.fileStore, directory);
  }, [dependencies.fileStore, directory]);
  return selection;
}

/** Updates when the data or the editing rights change. */
export function useRestorePreview(unpacked: UnpackedExport) {
  const dependencies = useDependencies();
  const queryKey = [...queryKeys.database, 'restorePreview', unpacked.directory, useCanEdit()];
  return useDatabaseQuery(queryKey, () => previewRestore(dependencies, unpacked));
}

export function useRestoreArchive(unpacked: UnpackedExport) {
  return useProgress(
    useWriteMutation((dependencies, options: ProgressOptions) =>
      restoreArchive(dependencies, unpacked, options),
    ),
  );
}
