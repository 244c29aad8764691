import {
  addRecord,
  buildDraft,
  listPhotoFilePaths,
  listStoredRecords,
  stageTestPhotos,
} from '../../../test/support/builders';
import { createTestDevice, listFilePaths } from '../../../test/support/testDevice';
import { FIRST_PAGE } from '../../database/paging';
import { listRecords } from '../../database/recordList';
import { openDraft } from '../capture/openDraft';
import { initializeApp } from '../initializeApp';
import { deleteRecord } from './deleteRecord';
import { attachPhotos, removePhoto } from './recordPhotos';
import { saveRecord } from './saveRecord';

/** Each prepares its input and returns the operation under test. */
const OPERATIONS = {
  async save(device) {
    const draft = await buildDraft(device, { title: 'Piano', photoRoles: ['invoice', 'other'] });
    const suggestion = {
      photoId: draft.photos[0].id,
      field: 'title',
      value: 'Piano',
      confidence: 1,
    };
    return () => saveRecord(device, { ...draft, suggestions: [suggestion] });
  },
  async edit(device, record) {
    const draft = await openDraft(device, { type: 'edit', recordId: record.id });
    const photos = [record.photos[0], ...(await stageTestPhotos(device, draft.id, ['invoice']))];
    return () =>
      saveRecord(device, { ...draft, photos, values: { ...draft.values, title: 'Piano' } });
  },
  async attach(device, record) {
    const draft = await buildDraft(device, { photoRoles: ['invoice'] });
    return () => attachPhotos(device, record.id, draft);
  },
  removePhoto: async (device, record) => () => removePhoto(device, record.id, record.photos[0].id),
  delete: async (device, record) => () => deleteRecord(device, record.id),
};

/** Fails each file and SQL step for whose index `shouldFail` is true. Returns the step counter. */
function injectFailures({ connection, fileStore }, shouldFail) {
  const counter = { stepCount: 0 };
  const steps = [
    [connection, 'runStatement'],
    ...['createDirectory', 'copyFile', 'moveFile', 'deletePath'].map(name => [fileStore, name]),
  ];
  for (const [target, methodName] of steps) {
    const originalMethod = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(async (...parameters) => {
      if (shouldFail(counter.stepCount++)) throw new Error(`Injected failure in ${methodName}`);
      return originalMethod(...parameters);
    });
  }
  return counter;
}

async function readState(device) {
  const records = await listStoredRecords(device);
  const referencedPaths = listPhotoFilePaths(
    device,
    records.flatMap(record => record.photos),
  );
  const existingPaths = listFilePaths(device).filter(path => path.includes('/photos/'));
  return {
    records: records.map(({ title, photos }) => [title, ...photos.map(photo => photo.role)]),
    searchResultCount: (await listRecords(device.database, { searchText: 'piano' }, FIRST_PAGE))
      .length,
    suggestions: await device.database.query('SELECT field, value FROM ai_suggestions'),
    draftFileCount: listFilePaths(device).length - existingPaths.length,
    missingPaths: referencedPaths.filter(path => !existingPaths.includes(path)),
    orphanedPaths: existingPaths.filter(path => !referencedPaths.includes(path)),
  };
}

async function runAndRestart(prepareOperation, shouldFail) {
  const device = await createTestDevice();
  const operation = await prepareOperation(
    device,
    await addRecord(device, { photoRoles: ['label', 'receipt'] }),
  );
  const oldState = await readState(device);
  const counter = injectFailures(device, shouldFail);
  const [{ status }] = await Promise.allSettled([operation()]);
  jest.restoreAllMocks();

  // SQLite rolls back a transaction that the killed process left open.
  await device.database.execute('ROLLBACK').catch(() => undefined);
  await initializeApp(device);
  return { ...counter, status, oldState, finalState: await readState(device) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, prepareOperation) => {
  it('changes the state without a missing or orphaned file', async () => {
    const { oldState, finalState } = await runAndRestart(prepareOperation, () => false);

    expect(finalState.records).not.toEqual(oldState.records);
    expect(finalState).toMatchObject({ draftFileCount: 0, missingPaths: [], orphanedPaths: [] });
  });

  it.each([
    ['one step fails', (stepIndex, failureIndex) => stepIndex === failureIndex],
    ['the process is killed at any step', (stepIndex, failureIndex) => stepIndex >= failureIndex],
  ])('leaves the complete old or new state when %s', async (_description, shouldFail) => {
    const {
      stepCount,
      oldState,
      finalState: newState,
    } = await runAndRestart(prepareOperation, () => false);

    for (let failureIndex = 0; failureIndex < stepCount; failureIndex++) {
      const { status, finalState } = await runAndRestart(prepareOperation, stepIndex =>
        shouldFail(stepIndex, failureIndex),
      );

      expect(finalState).toEqual(status === 'fulfilled' ? newState : oldState);
    }
  });
});
