import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync, zipSync } from 'fflate';
import { version } from '../../package.json';
import { getSettings } from '../../src/database/settings';
import { completeTask } from '../../src/services/tasks/completeTask';
import {
  editJsonEntry,
  exportZip,
  readJsonEntry,
  readUserData,
  renameEntries,
  replaceEntries,
  restoreZip,
  writeSelectedZip,
} from '../support/archives';
import { addRecord, expirePlan, listStoredRecords } from '../support/builders';
import {
  openNewRecordEditor,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  typeText,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { addTask } from '../support/taskBuilders';
import { createTestDevice, listFilePaths } from '../support/testDevice';
import { setTimeZoneForSuite } from '../support/timeZone';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

async function openSettings() {
  await renderApp(device);
  await openTab('Settings');
}

describe('Settings', () => {
  it('shows the version', async () => {
    await openSettings();

    await expectText(`Gable ${version}`);
  });

  it('starts with the currency of the phone’s region', async () => {
    device = await createTestDevice({ currency: 'CAD' });

    await openSettings();

    await expectText('CAD');
  });

  it('applies a new default currency to new records only', async () => {
    await addRecord(device);
    await openSettings();

    await pressButton(/^Currency,/);
    await pressRadio(/^EUR/);
    await openTab('Records');
    await openNewRecordEditor();
    await typeText('Title', 'Oven');
    await saveAndOpenDetail('Oven');

    expect(await listStoredRecords(device)).toMatchObject([
      { currency: 'USD' },
      { currency: 'EUR' },
    ]);
  });

  it('stores the consent to AI reading', async () => {
    await openSettings();
    const consentSwitch = await screen.findByLabelText('Always allow AI reading');

    await runAndSettle(() => fireEvent(consentSwitch, 'valueChange', true));

    await expectText(/^On: /);
    expect(await getSettings(device.database)).toMatchObject({ aiAlwaysAllow: true });
  });

  it.each([
    ['Privacy', 'When your phone backs up'],
    ['Terms', 'Trials and renewals'],
  ])('opens %s', async (rowName, heading) => {
    await openSettings();

    await pressButton(rowName);

    await expectText(heading);
  });
});

describe('Export all', () => {
  async function startExport() {
    await pressButton(/^Export all,/);
    await pressButton('Export and share');
  }

  async function shareExport() {
    const shareFiles = jest.spyOn(device.shareSheet, 'shareFiles');
    await startExport();
    await expectText('Export shared');
    const [path] = shareFiles.mock.lastCall[0].paths;
    return { path, zip: device.fileStore.readBytes(path) };
  }

  const listPhotoEntries = zip => Object.keys(unzipSync(zip)).filter(path => /^photos/.test(path));

  it('exports all 40 records with their photos while a room filter is active', async () => {
    for (let index = 0; index < 40; index++) {
      await addRecord(device, { roomName: index < 2 ? 'Attic' : 'Hall', photoRoles: ['label'] });
    }
    await renderApp(device);
    await openTab('Records');
    await pressButton(/^Room,/);
    await pressRadio('Attic');
    await openTab('Settings');

    const { zip } = await shareExport();

    expect(readJsonEntry(zip, 'data/records.json')).toHaveLength(40);
    expect(listPhotoEntries(zip)).toHaveLength(40);
  });

  describe('in Honolulu, late in the evening', () => {
    setTimeZoneForSuite('Pacific/Honolulu');

    it('keeps calendar dates, and names the zip after the local date', async () => {
      device = await createTestDevice({ now: '2027-01-08T23:30' });
      const dates = { eventDate: '2026-03-10', warrantyExpires: '2028-03-10' };
      await addRecord(device, dates);
      await openSettings();

      const { path, zip } = await shareExport();

      expect(path).toMatch(/^\/cache\/.*\/Gable-export-2027-01-08\.zip$/);
      expect(readJsonEntry(zip, 'data/records.json')).toMatchObject([dates]);
    });
  });

  describe('with a record that has two photos', () => {
    let record;

    beforeEach(async () => {
      record = await addRecord(device, { photoRoles: ['label', 'receipt'] });
    });

    it('works in read-only mode', async () => {
      await expirePlan(device);
      await openSettings();

      expect(listPhotoEntries((await shareExport()).zip)).toHaveLength(2);
    });

    it('finds the photos after the documents directory has moved', async () => {
      await device.fileStore.createDirectory('/documents/moved/photos');
      for (const path of listFilePaths(device)) {
        await device.fileStore.moveFile(path, path.replace('/documents', '/documents/moved'));
      }
      device.fileStore.documentsDirectory = '/documents/moved';
      await openSettings();

      expect(listPhotoEntries((await shareExport()).zip)).toHaveLength(2);
    });

    it('reports a missing photo file and exports the rest', async () => {
      await device.fileStore.deletePath(`/documents/${record.photos[0].filePath}`);
      await openSettings();

      const { zip } = await shareExport();

      await expectText('1 photo left out');
      await expectText(/missing photos of “Dishwasher”/);
      expect(listPhotoEntries(zip)).toEqual(['photos/dishwasher-receipt-1.jpg']);
    });

    it('shows in Settings when an export was last shared', async () => {
      await openSettings();
      await shareExport();

      await pressButton('Done');

      await expectText('Last shared Jan 8, 2027');
    });

    it('does not count a cancelled share', async () => {
      const shareFiles = jest.spyOn(device.shareSheet, 'shareFiles').mockResolvedValue('cancelled');
      await openSettings();
      await startExport();
      await expectText(/isn’t saved anywhere yet/);

      await pressButton('Back');

      expect(shareFiles).toHaveBeenCalledTimes(1);
      expect(await getSettings(device.database)).toMatchObject({ lastExportSharedAt: null });
    });

    it('shows progress, and on Cancel shares nothing and leaves no file', async () => {
      const initialPaths = listFilePaths(device);
      const shareFiles = jest.spyOn(device.shareSheet, 'shareFiles');
      device.archiver.createArchive = (_source, _path, { onProgress, signal }) => {
        onProgress(0.5);
        return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      };
      await openSettings();
      await startExport();
      await expectText(/^80%/);

      await pressButton('Cancel');

      await expectText('Export and share');
      await waitFor(() => expect(listFilePaths(device)).toEqual(initialPaths));
      expect(screen.queryByText(/Couldn’t/)).toBeNull();
      expect(shareFiles).not.toHaveBeenCalled();
    });

    it('says how much space to free', async () => {
      device.fileStore.setFreeByteCount(1_000_000);
      await openSettings();

      await startExport();

      await expectText(/enough free space\. Free up about 20 MB/);
    });
  });
});

describe('Restore', () => {
  const TEXT_FIELDS = {
    title: 'Réfrigérateur',
    serial: '00123456',
    notes: 'Shelves: 3, "glass"\nCall first,\r\nthen it\'s free',
  };
  let source;
  let zip;

  beforeAll(async () => {
    source = await createTestDevice();
    const { id } = await addRecord(source, { ...TEXT_FIELDS, photoRoles: ['receipt'] });
    await addRecord(source, { kind: 'repair', title: 'Door seal', parentRecordId: id });
    await completeTask(source, { taskId: await addTask(source, { recordId: id }) });
    zip = await exportZip(source);
  });

  function selectZip(selectedZip) {
    const path = writeSelectedZip(device, selectedZip);
    device.documentPicker.selectZipFile = async () => path;
  }

  async function chooseFile() {
    await openSettings();
    await pressButton(/^Restore from an export,/);
    await pressButton('Choose a file');
  }

  async function previewZip(selectedZip) {
    selectZip(selectedZip);
    await chooseFile();
  }

  async function restoreThroughScreens(selectedZip) {
    await previewZip(selectedZip);
    await pressButton('Restore');
    await expectText('Restore complete');
  }

  const expectSourceData = async () =>
    expect(await readUserData(device)).toEqual(await readUserData(source));

  async function expectNoChange() {
    await waitFor(() => expect(listFilePaths(device)).toEqual([]));
    expect(await listStoredRecords(device)).toEqual([]);
  }

  it('shows what the export holds, and changes nothing if the user goes back', async () => {
    await previewZip(zip);
    await expectText('Gable will add 2 records, 1 photo, 1 task and 1 task history entry.');

    await pressButton('Back');

    await expectNoChange();
  });

  it('is offered on empty Home, which then lists the records', async () => {
    selectZip(zip);
    await renderApp(device);

    await pressButton(/^Restore from an export/);
    await pressButton('Choose a file');
    await pressButton('Restore');
    await expectText('Restore complete');
    await pressButton('Back');

    await expectText('Door seal');
  });

  it('shows no error when the picker is cancelled', async () => {
    await chooseFile();

    await expectText('Choose a file');
    expect(screen.queryByText('Couldn’t restore')).toBeNull();
  });

  it('brings back the links, photo bytes, history and due date on a fresh install', async () => {
    await restoreThroughScreens(zip);

    await expectSourceData();
  });

  it('shows leading zeros, accents, quotes and line breaks unchanged', async () => {
    await restoreThroughScreens(zip);

    await pressButton('See your records');
    await typeText('Search records', '00123456');
    await pressButton(/^Réfrigérateur,/);

    await expectText('00123456');
    expect((await listStoredRecords(device))[0]).toMatchObject(TEXT_FIELDS);
  });

  it('restores an export that was zipped again on a Mac', async () => {
    const nestedZip = renameEntries(zip, path => `Sauvegarde été #2/${path}`);

    await restoreThroughScreens(
      replaceEntries(nestedZip, {
        'Sauvegarde été #2/': '',
        'Sauvegarde été #2/data/.DS_Store': 'Bud1',
        '__MACOSX/Sauvegarde été #2/._gable-export.json': 'attributes',
      }),
    );

    await expectSourceData();
  });

  it('restores an export that was zipped again on Windows', async () => {
    const extendedZip = replaceEntries(zip, { 'photos/Thumbs.db': 'cache', 'photos/': '' });

    await restoreThroughScreens(
      renameEntries(extendedZip, path => `Gable export (1)/${path}`.replaceAll('/', '\\')),
    );

    await expectSourceData();
  });

  it('has nothing to add the second time', async () => {
    await restoreZip(device, zip);

    await previewZip(zip);

    await expectText('Nothing new to restore');
  });

  it('warns of photos that the zip lacks', async () => {
    await previewZip(replaceEntries(zip, { 'photos/refrigerateur-receipt-1.jpg': null }));

    await expectText('1 photo missing from this zip');
  });

  describe('for a lapsed user', () => {
    it('restores into an empty database', async () => {
      await expirePlan(device);

      await restoreThroughScreens(zip);

      await expectSourceData();
    });

    it('recovers the missing photo files of existing records', async () => {
      await restoreZip(device, zip);
      await device.fileStore.deletePath('/documents/photos');
      await expirePlan(device);

      await restoreThroughScreens(zip);

      await expectText('Gable added 1 missing photo.');
      await expectSourceData();
    });

    it('offers to add to existing records only once there is a plan', async () => {
      await addRecord(device);
      await expirePlan(device);
      await previewZip(zip);
      await expectText('Adding these needs a plan');

      await runAndSettle(() => device.billing.setStatus('lifetime'));

      await expectText('Ready to restore');
    });
  });

  describe('refusals', () => {
    const editManifest = changes => editJsonEntry(zip, 'gable-export.json', changes);
    const getRowCounts = () => readJsonEntry(zip, 'gable-export.json').rowCounts;
    const createOversizedZip = () =>
      zipSync(
        { ...unzipSync(zip), 'data/records.json': new Uint8Array(100_000_001) },
        { level: 0 },
      );

    it.each([
      ['a truncated zip', () => zip.slice(0, -40), /cut short or isn’t a zip/],
      ['a foreign zip', () => zipSync({ 'notes.txt': new Uint8Array(9) }), /isn’t a Gable export/],
      ['a newer format', () => editManifest({ formatVersion: 2, rowCounts: 0 }), /newer version/],
      ['an escaping path', () => replaceEntries(zip, { '../note.txt': '' }), /points outside it/],
      [
        'too many records',
        () => editManifest({ rowCounts: { ...getRowCounts(), records: 100_001 } }),
        /more than 100,000 records/,
      ],
      ['too much JSON', createOversizedZip, /more than 100 MB of text/],
      [
        'a missing table',
        () => replaceEntries(zip, { 'data/records.json': null }),
        /should have 2 rows of records but has 0/,
      ],
    ])('names the cause of %s and changes nothing', async (_description, createZip, message) => {
      await previewZip(createZip());

      await expectText(message);
      await expectNoChange();
    });

    it('names too little free space and changes nothing', async () => {
      selectZip(zip);
      device.fileStore.setFreeByteCount(1_000_000);

      await chooseFile();

      await expectText(/doesn’t have enough free space/);
      await expectNoChange();
    });
  });
});
