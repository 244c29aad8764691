import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addRecord, expirePlan, listPhotoFilePaths } from '../support/builders';
import {
  listButtonNames,
  openRecord,
  pressButton,
  pressRadio,
  runAndSettle,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestDevice, listFilePaths } from '../support/testDevice';

let device;
let photos;

beforeEach(async () => {
  device = await createTestDevice();
  ({ photos } = await addRecord(device, { photoRoles: ['label', 'receipt'] }));
});

async function openReceipt() {
  await renderApp(device);
  await openRecord('Dishwasher');
  await pressButton('Receipt photo, 2 of 2');
  const gallery = await screen.findByTestId('zoom-gallery');
  await runAndSettle(() =>
    fireEvent(gallery, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
}

it('opens at the tapped photo', async () => {
  await openReceipt();

  expect(screen.getByText('2 of 2 · Added Jan 8, 2027')).toBeOnTheScreen();
});

it('decodes the photo at full resolution', async () => {
  await openReceipt();

  const [photo] = within(screen.getByTestId('zoom-gallery')).getAllByTestId('photo');

  expect(photo).toHaveProp('resizeMethod', 'none');
});

it('changes the role of a photo', async () => {
  await openReceipt();

  await pressButton('Photo options');
  await pressRadio('Invoice');
  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: 'Invoice' })).toBeOnTheScreen();
});

it('deletes the files of a removed photo', async () => {
  await openReceipt();

  await pressButton('Photo options');
  await pressButton('Remove photo');
  await pressButton('Remove');

  await waitFor(() =>
    expect(listFilePaths(device)).toEqual(listPhotoFilePaths(device, [photos[0]])),
  );
});

it('says why a missing photo cannot be shared', async () => {
  await device.fileStore.deletePath('/documents/photos');
  await openReceipt();

  await pressButton('Share photo');

  expect(await screen.findByText(/isn’t on this phone, so it can’t be shared/)).toBeOnTheScreen();
});

it('returns to the editor that it was opened from', async () => {
  await renderApp(device);
  await openRecord('Dishwasher');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Serial'), 'SN88');
  await pressButton('Label photo, 1 of 2');
  await pressButton('View full screen');
  await screen.findByRole('heading', { name: 'Label' });

  await pressButton('Close');

  expect(await screen.findByLabelText('Serial')).toHaveDisplayValue('SN88');
});

describe('in read-only mode', () => {
  beforeEach(async () => {
    await expirePlan(device);
    await openReceipt();
  });

  it('shares a copy from the cache directory', async () => {
    const shareFiles = jest.spyOn(device.shareSheet, 'shareFiles');

    await pressButton('Share photo');

    const [{ paths }] = shareFiles.mock.lastCall;
    expect(paths).toEqual([expect.stringMatching(/^\/cache\/.*\/receipt-1\.jpg$/)]);
    expect(device.fileStore.readBytes(paths[0])).toEqual(
      device.fileStore.readBytes(`/documents/${photos[1].filePath}`),
    );
  });

  it('offers no photo options', () => {
    expect(listButtonNames(/./)).toEqual(['Close', 'Share photo']);
  });
});
