import type { Dependencies } from '../../adapters/Adapters';
import type { ProgressOptions } from '../../adapters/Archiver';
import { selectTables } from '../../database/archiveTables';
import { updateSettings } from '../../database/settings';
import { toCalendarDate } from '../../domain/calendarDate';
import { deleteTemporaryPath, fillTemporaryDirectory } from '../files/temporaryDirectory';
import { reportProgress, scaleProgress } from './progress';
import { stageExport, type StagedExport } from './stageExport';

export interface ExportedArchive extends Omit<StagedExport, 'fileCount'> {
  path: string;
  fileName: string;
  byteCount: number;
}

/** Writes all rows and photos to a zip in the share directory. It needs no editing rights. */
export function exportArchive(
  dependencies: Pick<Dependencies, 'archiver' | 'clock' | 'database' | 'fileStore'>,
  options: ProgressOptions = {},
): Promise<ExportedArchive> {
  const { archiver, clock, database, fileStore } = dependencies;
  const exportTime = clock.getCurrentTime();
  const fileName = `Gable-export-${toCalendarDate(exportTime)}.zip`;

  return fillTemporaryDirectory(fileStore, async directory => {
    const stagingDirectory = `${directory}/staging`;
    const path = `${directory}/${fileName}`;
    // The transaction spans the copies, so no write can delete a photo of the snapshot.
    const { fileCount, ...contents } = await database.runTransaction(async transaction =>
      stageExport(
        fileStore,
        { tables: await selectTables(transaction), exportTime, stagingDirectory },
        scaleProgress(options, 0, 0.6),
      ),
    );
    await archiver.createArchive(stagingDirectory, path, scaleProgress(options, 0.6, 1));

    const entries = (await archiver.listEntries(path)).filter(entry => !entry.isDirectory);
    if (entries.length !== fileCount) {
      throw new Error(`The archive has ${entries.length} files, but fileCount is ${fileCount}`);
    }
    await deleteTemporaryPath(fileStore, stagingDirectory);
    const byteCount = (await fileStore.getFileSizes(directory)).get(fileName) ?? 0;
    reportProgress(options, 1);
    return { ...contents, path, fileName, byteCount };
  });
}

/** Opens the share sheet, and stores the time if the user chooses a target. */
export async function shareArchive(
  { clock, database, shareSheet }: Pick<Dependencies, 'clock' | 'database' | 'shareSheet'>,
  { path, fileName }: ExportedArchive,
): Promise<'shared' | 'cancelled'> {
  const outcome = await shareSheet.shareFiles({
    paths: [path],
    mimeType: 'application/zip',
    // Some Android targets name the saved file after the subject.
    subject: fileName,
  });
  if (outcome === 'shared') {
    await updateSettings(database, { lastExportSharedAt: clock.getCurrentTime().toISOString() });
  }
  return outcome;
}
