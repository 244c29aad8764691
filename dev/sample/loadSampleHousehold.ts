import { v4 as createUuid } from 'uuid';
import type { Dependencies } from '../../src/adapters/Adapters';
import { toCalendarDate } from '../../src/domain/calendarDate';
import type { Photo, PhotoRole } from '../../src/domain/photo';
import { createEmptyFormValues } from '../../src/domain/recordForm';
import { stagePhotos } from '../../src/services/capture/stagePhotos';
import { saveRecord } from '../../src/services/records/saveRecord';
import { createSampleRecords } from './sampleRecords';
import { loadSampleTasks } from './sampleTasks';

/** Saves the sample household through the app's services. `renderImage` returns a temporary path. */
export async function loadSampleHousehold(
  dependencies: Dependencies,
  renderImage: (svg: string) => Promise<string>,
): Promise<void> {
  const today = toCalendarDate(dependencies.clock.getCurrentTime());
  const recordIdsByTitle = new Map<string | undefined, string>();

  for (const { images = {}, amount = '', parentTitle, ...fields } of createSampleRecords(today)) {
    const draftId = createUuid();
    const photos: Photo[] = [];
    for (const [role, svg] of Object.entries(images) as [PhotoRole, string][]) {
      const sourcePaths = [await renderImage(svg)];
      photos.push(...(await stagePhotos(dependencies, { draftId, sourcePaths, role })).photos);
    }
    const values = {
      ...createEmptyFormValues('USD'),
      ...fields,
      cost: { amount, currency: 'USD' },
      parentRecordId: recordIdsByTitle.get(parentTitle) ?? null,
    };
    recordIdsByTitle.set(
      fields.title,
      await saveRecord(dependencies, { id: draftId, recordId: null, values, photos }),
    );
  }
  await loadSampleTasks(dependencies, recordIdsByTitle, today);
}
