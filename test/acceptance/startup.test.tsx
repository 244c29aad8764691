import { screen } from '@testing-library/react-native';
import { DATABASE_VERSION } from '../../src/database/migrations/migrateDatabase';
import { addRecord } from '../support/builders';
import { openNewRecordEditor, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice, sqlitePromise } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await addRecord(device);
});

describe('when the database does not open', () => {
  beforeEach(() => {
    jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  });

  it('hides the splash screen to show an explanation', async () => {
    const hideSplashScreen = jest.spyOn(device.splashScreen, 'hide');

    await renderApp(device);

    expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the same records after Retry', async () => {
    await renderApp(device);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: '1 Record saved' })).toBeOnTheScreen();
  });
});

it('explains a database from a newer version, without modifying it', async () => {
  const { capi } = await sqlitePromise;
  await device.database.execute(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  const originalBytes = capi.sqlite3_js_db_export(device.wasmDatabase);

  await renderApp(device);

  expect(screen.getByText('Update Gable to continue')).toBeOnTheScreen();
  expect(Buffer.compare(capi.sqlite3_js_db_export(device.wasmDatabase), originalBytes)).toBe(0);
});

it('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(device.datePicker, 'Component').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp(device);
  await openNewRecordEditor();
  await pressButton(/^Purchase date,/);

  await pressButton('Back to Home');

  expect(await screen.findByRole('button', { name: '1 Record saved' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
