import { formatCount, joinParts } from '../../domain/text';
import type { RestoreSummary } from '../../services/archive/restoreArchive';

const NO_BREAK_SPACE = '\u00A0';

/** Lists what a restore adds, such as "2 records, 3 photos and 1 task". */
export function formatRestoreChanges(summary: RestoreSummary): string {
  const { newRowCounts, missingPhotoCount, recoveredPhotoCount } = summary;
  const counts: [count: number, noun: string][] = [
    [newRowCounts.records, 'record'],
    [newRowCounts.photos - missingPhotoCount, 'photo'],
    [missingPhotoCount, 'photo placeholder'],
    [recoveredPhotoCount, 'missing photo'],
    [newRowCounts.maintenanceTasks, 'task'],
    [newRowCounts.taskCompletions, 'task history entry'],
    [newRowCounts.rooms, 'room'],
    [newRowCounts.tags, 'tag'],
  ];
  const parts = counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun).replace(' ', NO_BREAK_SPACE));
  return joinParts([parts.slice(0, -1).join(', '), parts.at(-1)], ' and ');
}
