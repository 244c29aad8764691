import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_VERSION } from '../src/database/migrations/migrateDatabase';
import { updateSettings } from '../src/database/settings';
import { EXPORT_FORMAT_VERSION } from '../src/domain/archive/exportFormat';
import { completeTask } from '../src/services/tasks/completeTask';
import { exportZip } from '../test/support/archives';
import { addRecord } from '../test/support/builders';
import { addTask } from '../test/support/taskBuilders';
import { createTestDevice, sqlitePromise, type TestDevice } from '../test/support/testDevice';

const FIXTURE_DIRECTORY = path.join(__dirname, '../test/fixtures');

/** Stores a row in every table. test/fixtures/fixtures.test.ts asserts these values. */
async function storeHousehold(device: TestDevice): Promise<void> {
  const appliance = await addRecord(device, {
    title: 'Réfrigérateur',
    roomName: 'Kitchen',
    brand: 'Norvik',
    model: 'RF-220',
    serial: '00123456',
    eventDate: '2026-03-10',
    cost: { amount: '1249.90', currency: 'EUR' },
    warrantyExpires: '2028-03-10',
    tagNames: ['insured'],
    notes: 'Shelves: 3, "glass"\nManual in the drawer',
    photoRoles: ['label', 'receipt'],
  });
  await addRecord(device, {
    kind: 'repair',
    title: 'Door seal',
    parentRecordId: appliance.id,
    contractorName: 'Plumb Co',
    contractorPhone: '555-0100',
  });
  await addRecord(device, {
    kind: 'paint',
    title: '台所の壁',
    brand: 'Brightway',
    colorName: 'Pure White',
    colorCode: 'SW-7005',
    sheen: 'eggshell',
  });
  await device.database.execute(
    `INSERT INTO ai_suggestions (record_id, photo_id, field, value, confidence, accepted)
     SELECT record_id, id, 'model', 'RF-220', 0.92, 1 FROM photos WHERE role = 'label'`,
  );
  const taskId = await addTask(device, { title: 'Replace filter', recordId: appliance.id });
  await completeTask(device, { taskId, doneOn: '2026-12-31', note: 'Used the spare' });
  await updateSettings(device.database, { defaultCurrency: 'EUR', aiAlwaysAllow: true });
}

/** Writes the fixtures of the current versions. An existing file is kept, because it is released. */
async function createFixtures(): Promise<void> {
  const device = await createTestDevice({ plan: 'lifetime' });
  await storeHousehold(device);
  const { capi } = await sqlitePromise;
  const fixtures = {
    [`database-v${DATABASE_VERSION}.sqlite`]: capi.sqlite3_js_db_export(device.wasmDatabase),
    [`export-v${EXPORT_FORMAT_VERSION}.zip`]: await exportZip(device),
  };
  for (const [fileName, bytes] of Object.entries(fixtures)) {
    const filePath = path.join(FIXTURE_DIRECTORY, fileName);
    const isNew = !existsSync(filePath);
    if (isNew) writeFileSync(filePath, bytes);
    console.log(`${isNew ? 'Wrote' : 'Kept'} ${fileName}`);
  }
}

void createFixtures();
