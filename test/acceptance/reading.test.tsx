import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getSettings, updateSettings } from '../../src/database/settings';
import { addRecord, listStoredRecords } from '../support/builders';
import { createJpeg, readImageMetadata } from '../support/images';
import {
  listButtonNames,
  openNewRecordEditor,
  openRecord,
  openTab,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  selectOption,
  typeText,
} from '../support/interactions';
import { createReadingDevice, startReadingStandIn } from '../support/readingStandIn';
import { renderApp, restartApp } from '../support/renderApp';
import {
  INVOICE_VALUES,
  LABEL_VALUES,
  PAINT_LID_VALUES,
  RECEIPT_VALUES,
} from '../support/sampleReadings';
import { createTestDevice, listFilePaths } from '../support/testDevice';

const CONSENT_TITLE = 'This photo will be sent to a reading service';
const FAILURE_MESSAGE = 'Couldn’t read the photo; fill in yourself';
const OFFLINE_NOTE = 'You’re offline. AI reading needs a connection.';

let device;
let standIn;

beforeEach(async () => {
  standIn = await startReadingStandIn();
  device = await createReadingDevice(standIn.baseUrl);
});

afterEach(() => {
  jest.useRealTimers();
  standIn.stopServer();
});

async function takePhoto(image) {
  device.photoPicker.queueImages(image ?? (await createJpeg()));
  await pressButton('Camera');
  await screen.findByText('Read with AI');
}

async function openPhotoReview(image) {
  await renderApp(device);
  await pressButton('Add a record');
  await takePhoto(image);
}

async function sendPhoto() {
  await pressButton('Read with AI');
  await pressButton('Send and read');
}

async function readPhoto() {
  await sendPhoto();
  await screen.findByLabelText('Title');
}

async function addAndReadPhoto(values) {
  if (values) standIn.setValues(values);
  await pressButton(/^Add photo/);
  await takePhoto();
  await readPhoto();
}

function listHighlightedFields() {
  return listButtonNames(/^Confirm suggested /).map(name => name.replace('Confirm suggested ', ''));
}

function listSuggestionRows() {
  return device.database.query('SELECT * FROM ai_suggestions ORDER BY field');
}

describe('acceptance check 5: AI review', () => {
  beforeEach(async () => {
    await openPhotoReview();
    await readPhoto();
  });

  it('highlights the suggested fields', () => {
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('DW-450');
    expect(listHighlightedFields()).toEqual(['title', 'brand', 'model', 'serial']);
    expect(screen.getByText('Check 4 details from your photo')).toBeOnTheScreen();
  });

  it('ends the highlight of an edited field, even when its value is typed back', async () => {
    await typeText('Model', 'DW-45');
    await typeText('Model', 'DW-450');

    expect(listHighlightedFields()).toEqual(['title', 'brand', 'serial']);
  });

  it.each([
    ['Confirm suggested brand', ['title', 'model', 'serial']],
    ['Confirm all', []],
  ])('keeps the value and ends the highlight on "%s"', async (buttonName, expectedFields) => {
    await pressButton(buttonName);

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Norvik');
    expect(listHighlightedFields()).toEqual(expectedFields);
  });

  it('stores nothing without Save', async () => {
    await pressButton('Confirm all');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await listStoredRecords(device)).toEqual([]);
    expect(await listSuggestionRows()).toEqual([]);
    expect(listFilePaths(device)).toEqual([]);
  });

  it('stores the corrected record and a row for each suggestion on Save', async () => {
    await typeText('Serial', 'SN88218');

    await saveAndOpenDetail('Dishwasher');

    const [record] = await listStoredRecords(device);
    const row = { record_id: record.id, photo_id: record.photos[0].id, confidence: 0.9 };
    expect(record).toMatchObject({ brand: 'Norvik', model: 'DW-450', serial: 'SN88218' });
    expect(await listSuggestionRows()).toEqual([
      { ...row, field: 'brand', value: 'Norvik', accepted: 1 },
      { ...row, field: 'kind', value: 'appliance', accepted: 1 },
      { ...row, field: 'model', value: 'DW-450', accepted: 1 },
      { ...row, field: 'serial', value: 'SN88213', accepted: 0 },
      { ...row, field: 'title', value: 'Dishwasher', accepted: 1 },
    ]);
  });

  it('saves the values of a removed photo without its suggestion rows', async () => {
    await pressButton('Label photo, 1 of 1');
    await pressButton('Remove photo');

    await saveAndOpenDetail('Dishwasher');

    expect(await listStoredRecords(device)).toMatchObject([{ model: 'DW-450', photos: [] }]);
    expect(await listSuggestionRows()).toEqual([]);
  });

  it('fills the same record from a receipt', async () => {
    await addAndReadPhoto(RECEIPT_VALUES);

    await saveAndOpenDetail('Dishwasher');

    expect(await listStoredRecords(device)).toMatchObject([
      {
        kind: 'appliance',
        serial: 'SN88213',
        eventDate: '2025-01-18',
        costCents: 72546,
        contractorName: null,
        photos: [{ role: 'label' }, { role: 'receipt' }],
      },
    ]);
  });

  it('says when a photo adds nothing new', async () => {
    await addAndReadPhoto();

    expect(screen.getByText(/^Nothing new in this photo/)).toBeOnTheScreen();
  });

  it('recovers only the reviewed values after the process is killed', async () => {
    await pressButton('Confirm suggested title');
    await typeText('Model', 'DW-451');
    await pressButton('Add photo');
    await pressButton('Camera');

    await restartApp(device);
    await pressButton('Continue');
    await saveAndOpenDetail('Dishwasher');

    expect(await listStoredRecords(device)).toMatchObject([
      { brand: null, model: 'DW-451', serial: null },
    ]);
  });
});

describe('acceptance check 6: AI offline', () => {
  beforeEach(() => device.connectivity.setOnline(false));

  it('shows the note on Capture before a photo is taken', async () => {
    await renderApp(device);

    await pressButton('Add a record');

    expect(await screen.findByText(OFFLINE_NOTE)).toBeOnTheScreen();
  });

  it('disables the option with a note until the connection returns', async () => {
    await openPhotoReview();
    expect(screen.getByRole('button', { name: 'Read with AI' })).toBeDisabled();
    expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();

    await runAndSettle(() => device.connectivity.setOnline(true));

    expect(screen.getByRole('button', { name: 'Read with AI' })).toBeEnabled();
    expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
  });
});

it('says that reading is unavailable in a build without a server address', async () => {
  device = await createTestDevice();

  await openPhotoReview();

  expect(screen.getByRole('button', { name: 'Read with AI' })).toBeDisabled();
  expect(screen.getByText('AI reading is unavailable in this version.')).toBeOnTheScreen();
});

describe('consent', () => {
  async function enableAlwaysAllow() {
    await pressButton('Read with AI');
    fireEvent(await screen.findByLabelText('Always allow'), 'valueChange', true);
  }

  async function requestReadingOfNewPhoto() {
    await pressButton('Add photo');
    await takePhoto();
    await pressButton('Read with AI');
  }

  beforeEach(() => openPhotoReview());

  it('sends and stores nothing after "Not now"', async () => {
    const createRequestBody = jest.spyOn(device.readingEndpoint, 'createRequestBody');
    await enableAlwaysAllow();

    await pressButton('Not now');

    expect(createRequestBody).not.toHaveBeenCalled();
    expect(standIn.requests).toEqual([]);
    expect(await getSettings(device.database)).toMatchObject({ aiAlwaysAllow: false });
  });

  it('is requested again for the next photo', async () => {
    await readPhoto();

    await requestReadingOfNewPhoto();

    expect(await screen.findByRole('heading', { name: CONSENT_TITLE })).toBeOnTheScreen();
    expect(standIn.requests).toHaveLength(1);
  });

  it('is not requested again after "Always allow"', async () => {
    await enableAlwaysAllow();
    await pressButton('Send and read');
    await screen.findByLabelText('Title');

    await requestReadingOfNewPhoto();
    await screen.findByLabelText('Title');

    expect(standIn.requests).toHaveLength(2);
  });
});

it('requests consent again after "Always allow" is revoked in Settings', async () => {
  await updateSettings(device.database, { aiAlwaysAllow: true });
  await renderApp(device);
  await openTab('Settings');

  fireEvent(await screen.findByLabelText('Always allow AI reading'), 'valueChange', false);
  await openTab('Records');
  await pressButton('Add a record');
  await takePhoto();
  await pressButton('Read with AI');

  expect(await screen.findByRole('heading', { name: CONSENT_TITLE })).toBeOnTheScreen();
});

it('posts only the resized photo, with the language of the phone', async () => {
  jest.spyOn(device.locale, 'getLanguageTag').mockReturnValue('en-GB');
  await openPhotoReview(await createJpeg({ width: 4096, height: 100 }));

  await readPhoto();

  const headers = { 'content-type': 'image/jpeg', 'accept-language': 'en-GB' };
  expect(standIn.requests).toMatchObject([{ method: 'POST', url: '/read', headers }]);
  const metadata = await readImageMetadata(standIn.requests[0].body);
  expect(metadata).toMatchObject({ format: 'jpeg', width: 2048, height: 50 });
  expect(metadata).not.toHaveProperty('exif');
});

describe('a reading in progress', () => {
  beforeEach(async () => {
    standIn.withholdResponses();
    await updateSettings(device.database, { aiAlwaysAllow: true });
    await openPhotoReview();
  });

  it.each([
    ['Back', 'Your photo'],
    ['Fill in myself instead', 'New record'],
  ])('is cancelled silently by "%s", which leads to "%s"', async (buttonName, expectedTitle) => {
    await pressButton('Read with AI');
    await standIn.waitForFirstRequest();

    await pressButton(buttonName);

    await waitFor(() => expect(standIn.requests[0].isAborted).toBe(true));
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  it('fails after 30 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    fireEvent.press(screen.getByRole('button', { name: 'Read with AI' }));
    await standIn.waitForFirstRequest();
    await act(() => jest.advanceTimersByTimeAsync(29_999));
    expect(screen.getByRole('progressbar', { name: 'Reading your photo' })).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('fails when the connection breaks', async () => {
    await pressButton('Read with AI');
    await standIn.waitForFirstRequest();

    standIn.closeConnections();

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a failed reading', () => {
  const title = { field: 'title', value: 'Dishwasher', confidence: 1 };
  const invalidDate = { field: 'eventDate', value: '2025-02-30', confidence: 1 };

  it.each([
    ['a 500', 500, JSON.stringify({ fields: [title] })],
    ['a refusal', 429, '{}'],
    ['a response that is not JSON', 200, '<html>Sign in to this network</html>'],
    ['a response with a malformed field', 200, JSON.stringify({ fields: [title, invalidDate] })],
  ])('opens the empty editor with the photo after %s', async (_description, status, body) => {
    standIn.setResponse(status, body);
    await openPhotoReview();

    await readPhoto();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label photo, 1 of 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('can be retried without a second consent', async () => {
    standIn.setResponse(503, '{}');
    await openPhotoReview();
    await readPhoto();
    standIn.setValues({ serial: 'SN88213' });

    await pressButton('Try again');

    expect(await screen.findByLabelText('Serial')).toHaveDisplayValue('SN88213');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
});

describe('reading from the editor', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openNewRecordEditor();
    await typeText('Title', 'Hallway');
  });

  it('fills and highlights only the empty fields', async () => {
    await addAndReadPhoto(PAINT_LID_VALUES);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hallway');
    expect(listHighlightedFields()).toEqual(['kind', 'brand', 'color name', 'color code', 'sheen']);
  });

  it('keeps the typed values after a failure', async () => {
    standIn.setResponse(500, '{}');

    await addAndReadPhoto();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hallway');
  });

  it('keeps the kind that the user chose', async () => {
    await selectOption('Kind', 'appliance');

    await addAndReadPhoto(RECEIPT_VALUES);

    expect(screen.getByLabelText('Kind, Appliance')).toBeOnTheScreen();
  });

  it('gives a long suggestion the full width, so that it can be checked', async () => {
    await addAndReadPhoto({ model: 'DW-450SS/A2-XL' });

    const modelPair = screen
      .getAllByTestId('field-pair')
      .find(pair => within(pair).queryByLabelText('Model'));
    expect(modelPair).not.toHaveStyle({ flexDirection: 'row' });
  });

  it('shows a suggested currency in the highlighted cost field', async () => {
    await addAndReadPhoto({ cost: '249.9', currency: 'EUR' });

    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('249.90');
    expect(screen.getByLabelText('Currency, EUR')).toBeOnTheScreen();
    expect(screen.getByText('Check 1 detail from your photo')).toBeOnTheScreen();
  });
});

it('offers the next unread photo in the editor', async () => {
  await openPhotoReview();
  await addAndReadPhoto(RECEIPT_VALUES);
  standIn.setValues(LABEL_VALUES);

  await pressButton('Read photo 1 too');
  await pressButton('Send and read');

  expect(await screen.findByText('Check 6 details from your photos')).toBeOnTheScreen();
  expect(listButtonNames(/^Read photo/)).toEqual([]);
});

it('keeps the role that the user chose, and the kind that it preselects', async () => {
  standIn.setValues({ ...INVOICE_VALUES, kind: 'receipt' });
  await openPhotoReview();
  await pressRadio('Invoice');

  await readPhoto();
  await saveAndOpenDetail(INVOICE_VALUES.title);

  expect(await listStoredRecords(device)).toMatchObject([
    { kind: 'repair', contractorPhone: '555-0100', photos: [{ role: 'invoice' }] },
  ]);
});

describe('a saved record', () => {
  beforeEach(async () => {
    standIn.setValues(RECEIPT_VALUES);
    await addRecord(device, { photoRoles: ['other', 'label'] });
    await renderApp(device);
    await openRecord('Dishwasher');
  });

  it('gains the details of a receipt that is added to it', async () => {
    await addAndReadPhoto();

    await saveAndOpenDetail('Dishwasher');

    expect(await listStoredRecords(device)).toMatchObject([
      { kind: 'appliance', costCents: 72546, photos: [{}, {}, { role: 'receipt' }] },
    ]);
  });

  it.each([
    ['Other photo, 1 of 2', [{ role: 'other' }, { role: 'label' }]],
    ['Label photo, 2 of 2', [{ role: 'other' }, { role: 'receipt' }]],
  ])(
    'gains the details of its "%s"; only a default role changes',
    async (photoName, expectedPhotos) => {
      await pressButton('Edit');
      await pressButton(photoName);

      await readPhoto();
      await saveAndOpenDetail('Dishwasher');

      expect(await listStoredRecords(device)).toMatchObject([
        { costCents: 72546, photos: expectedPhotos },
      ]);
    },
  );
});
