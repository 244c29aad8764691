import fc from 'fast-check';
import { generateHousehold, getGeneratedId } from '../../../dev/sample/generateHousehold';
import { exportZip, readJsonEntry, readUserData, restoreZip } from '../../../test/support/archives';
import { addTask } from '../../../test/support/taskBuilders';
import { createTestDevice, TEST_TODAY } from '../../../test/support/testDevice';
import { replacePhotoRows } from '../../database/photos';
import { upsertRecord } from '../../database/recordWrites';
import { addInterval, INTERVAL_UNITS } from '../../domain/calendarDate';
import { PHOTO_ROLES } from '../../domain/photo';
import { RECORD_KINDS, SHEENS } from '../../domain/record';
import { recordFormSchema } from '../../domain/recordForm';
import { normalizeLine } from '../../domain/text';
import { completeTask } from '../tasks/completeTask';
import { setTaskActive } from '../tasks/editTask';

const MAX_RECORD_COUNT = 5;

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.constantFrom('00123456', '1e5', 'null', 'true', '[1]', '{"a": 1}', '"', '\\u0000', '../..'),
);
const name = text.filter(value => normalizeLine(value) !== '');
const pastDate = fc.nat(9000).map(value => addInterval(TEST_TODAY, { value: -value, unit: 'day' }));
const bytes = fc.uint8Array({ minLength: 1 });

const photoArbitrary = fc.record({
  role: fc.constantFrom(...PHOTO_ROLES),
  file: bytes,
  thumbnail: bytes,
  suggestion: fc.option(
    fc.tuple(
      text,
      fc.nat(1000).map(value => value / 1000),
      fc.nat(1),
    ),
  ),
});

const recordArbitrary = fc.record({
  title: name,
  kind: fc.constantFrom(...RECORD_KINDS),
  roomName: fc.option(name),
  parentRecordId: fc.option(fc.nat(MAX_RECORD_COUNT).map(index => getGeneratedId(index))),
  brand: text,
  colorName: text,
  colorCode: text,
  sheen: fc.constantFrom(...SHEENS),
  model: text,
  serial: text,
  eventDate: fc.option(pastDate),
  cost: fc.record({
    amount: fc.oneof(fc.constant(''), fc.nat(99_999_999).map(String)),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  }),
  warrantyExpires: fc.option(pastDate),
  contractorName: text,
  contractorPhone: fc.constantFrom('', '555-0100', '+44 (0)20 7946 0000'),
  tagNames: fc.array(name, { maxLength: 3 }),
  notes: text,
  photos: fc.array(photoArbitrary, { maxLength: 3 }),
});

const taskArbitrary = fc.record({
  title: name,
  recordId: fc.option(fc.constant(getGeneratedId(0))),
  intervalValue: fc.integer({ min: 1, max: 999 }).map(String),
  intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
  notes: text,
  isActive: fc.boolean(),
  completions: fc.array(fc.record({ doneOn: pastDate, note: text }), { maxLength: 3 }),
});

async function storeRecord({ database, fileStore }, { photos, ...values }, recordIndex) {
  const recordId = getGeneratedId(recordIndex);
  const createdAt = new Date(recordIndex).toISOString();
  const rows = photos.map((photo, index) => {
    const id = getGeneratedId(recordIndex, index + 1);
    const paths = { filePath: `photos/${id}.jpg`, thumbnailPath: `photos/${id}-thumbnail.jpg` };
    return { ...photo, ...paths, id, createdAt, width: 30, height: 40 };
  });
  await upsertRecord(database, recordId, recordFormSchema.parse(values), createdAt);
  await replacePhotoRows(database, recordId, rows);
  await fileStore.createDirectory('/documents/photos');
  for (const { id, filePath, file, thumbnailPath, thumbnail, suggestion } of rows) {
    fileStore.writeBytes(`/documents/${filePath}`, file);
    fileStore.writeBytes(`/documents/${thumbnailPath}`, thumbnail);
    if (!suggestion) continue;
    const parameters = [recordId, id, ...suggestion];
    await database.execute(
      "INSERT INTO ai_suggestions VALUES (?, ?, 'model', ?, ?, ?)",
      parameters,
    );
  }
}

async function storeTask(device, { completions, isActive, ...values }) {
  const taskId = await addTask(device, values);
  for (const completion of completions) await completeTask(device, { taskId, ...completion });
  await setTaskActive(device, { taskId, isActive });
}

it('preserves every row and photo byte', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(recordArbitrary, { minLength: 1, maxLength: MAX_RECORD_COUNT }),
      fc.array(taskArbitrary, { maxLength: 3 }),
      async (records, tasks) => {
        const [source, target] = [await createTestDevice(), await createTestDevice()];
        for (const [index, record] of records.entries()) await storeRecord(source, record, index);
        for (const task of tasks) await storeTask(source, task);

        await restoreZip(target, await exportZip(source));

        expect(await readUserData(target)).toEqual(await readUserData(source));
        [source, target].forEach(device => device.wasmDatabase.close());
      },
    ),
    { numRuns: 40 },
  );
});

describe('with more rows than one file holds', () => {
  let source;
  let zip;

  beforeAll(async () => {
    source = await createTestDevice();
    await generateHousehold(source.database, 1001, TEST_TODAY);
    await source.database.execute(
      "UPDATE records SET kind = 'repair', parent_record_id = ? WHERE id = ?",
      [getGeneratedId(1000), getGeneratedId(0)],
    );
    zip = await exportZip(source);
  });

  it('continues the table in a second file', () => {
    expect(readJsonEntry(zip, 'data/records-2.json')).toMatchObject([{ id: getGeneratedId(1000) }]);
  });

  it('restores every row, including a repair whose parent is in a later file', async () => {
    const target = await createTestDevice();

    await restoreZip(target, zip);

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });
});
