import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryFileStore, DEFAULT_FREE_BYTE_COUNT } from '../../dev/adapters/memoryFileStore';
import { addRecord, listPhotoFilePaths, listStoredRecords } from '../support/builders';
import { createJpeg, readImageMetadata } from '../support/images';
import {
  listButtonNames,
  openNewRecordEditor,
  openRecord,
  pressButton,
  pressRadio,
  runAndSettle,
  saveAndOpenDetail,
  selectOption,
  typeText,
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { createTestDevice, listFilePaths } from '../support/testDevice';

const LIMIT_NOTE = 'A record holds up to 10 photos. Remove one to add another.';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openCapture() {
  await renderApp(device);
  await pressButton('Add a record');
}

async function reviewPhotos(sourceName, images) {
  device.photoPicker.queueImages(...(images ?? [await createJpeg()]));
  await pressButton(sourceName);
  await screen.findByRole('button', { name: 'Retake' });
}

async function saveReviewedPhotos() {
  await pressButton('Fill in myself');
  await typeText('Title', 'Boiler');
  await saveAndOpenDetail('Boiler');
  return readStoredPhotos();
}

async function readStoredPhotos() {
  return (await listStoredRecords(device)).at(-1).photos;
}

async function takePhotoInEditor() {
  device.photoPicker.queueImages(await createJpeg());
  await pressButton('Add photo');
  await pressButton('Camera');
}

describe('acceptance check 2: camera permission', () => {
  async function openRefusedCamera(status) {
    device.permissions.setStatus('camera', status);
    await openCapture();
    await pressButton('Camera');
  }

  it('is not requested before the first use', async () => {
    const requestPermission = jest.spyOn(device.permissions, 'requestPermission');
    await openCapture();
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton('Camera');

    expect(requestPermission.mock.calls).toEqual([['camera']]);
  });

  it.each(['denied', 'blocked'])('offers Open Settings when it is %s', async status => {
    const openSettings = jest.spyOn(device.permissions, 'openSettings');
    await openRefusedCamera(status);
    await screen.findByText('Camera access is off');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('keeps manual entry available when it is denied', async () => {
    await openRefusedCamera('denied');

    await pressButton(/^Enter without a photo/);
    await typeText('Title', 'Boiler');
    await saveAndOpenDetail('Boiler');

    expect(await listStoredRecords(device)).toHaveLength(1);
  });

  it('clears the explanation when the user returns with it granted', async () => {
    await openRefusedCamera('blocked');
    await screen.findByText('Camera access is off');

    device.permissions.setStatus('camera', 'granted');
    await runAndSettle(device.lifecycle.emitForeground);

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });

  it('explains a missing camera without offering Open Settings', async () => {
    await openRefusedCamera('unavailable');

    expect(await screen.findByText('No camera found')).toBeOnTheScreen();
    expect(listButtonNames(/Open Settings/)).toEqual([]);
  });
});

describe('Capture', () => {
  it('explains a blocked photo library', async () => {
    device.permissions.setStatus('library', 'blocked');
    await openCapture();

    await pressButton(/^Photo library/);

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  });

  it('changes nothing when the picker is cancelled', async () => {
    await openCapture();
    await screen.findByText('Camera');
    const textCount = screen.getAllByText(/./).length;

    await pressButton('Camera');

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
  });

  it('leaves no file when it is closed after a cancelled picker', async () => {
    await openCapture();
    await pressButton('Camera');

    await pressButton('Close');

    await waitFor(() => expect(listFilePaths(device)).toEqual([]));
  });

  it('processes one photo at a time, with progress', async () => {
    const resizeImage = jest
      .spyOn(device.imageResizer, 'resizeImage')
      .mockReturnValue(new Promise(() => undefined));
    await openCapture();
    device.photoPicker.queueImages(await createJpeg(), await createJpeg());

    await pressButton(/^Photo library/);

    expect(await screen.findByText('Preparing photo 1 of 2')).toBeOnTheScreen();
    expect(resizeImage).toHaveBeenCalledTimes(1);
  });

  it('keeps the other photos when one is unreadable', async () => {
    await openCapture();

    await reviewPhotos(/^Photo library/, [
      await createJpeg(),
      new Uint8Array(8),
      await createJpeg(),
    ]);

    expect(screen.getByText('Couldn’t open 1 photo. The rest were added.')).toBeOnTheScreen();
    expect(await saveReviewedPhotos()).toHaveLength(2);
  });
});

describe('photo review', () => {
  beforeEach(async () => {
    await addRecord(device, { title: 'Furnace' });
    await addRecord(device, { photoRoles: ['label'] });
    await openCapture();
    await reviewPhotos('Camera');
  });

  it('shows the photo uncropped', () => {
    expect(screen.getAllByTestId('photo')[0]).toHaveProp('resizeMode', 'contain');
  });

  it('preselects the kind from the role', async () => {
    await pressRadio('Paint lid');
    await pressButton('Fill in myself');

    expect(await screen.findByRole('button', { name: 'Kind, Paint' })).toBeOnTheScreen();
  });

  it.each([
    ['Rotate', { width: 60, height: 80 }],
    ['Retake', { width: 33, height: 22 }],
  ])('replaces the photo on %s', async (buttonName, expectedSize) => {
    const getPhotoUri = () => screen.getAllByTestId('photo')[0].props.source.uri;
    const originalUri = getPhotoUri();
    device.photoPicker.queueImages(await createJpeg({ width: 33, height: 22 }));

    await pressButton(buttonName);
    await waitFor(() => expect(getPhotoUri()).not.toBe(originalUri));

    expect(await saveReviewedPhotos()).toMatchObject([expectedSize]);
  });

  it('adds another photo with its own role', async () => {
    await takePhotoInEditor();
    await screen.findByRole('radio', { name: 'Label photo, 2 of 2', checked: true });
    await pressRadio('Receipt');

    expect(await saveReviewedPhotos()).toMatchObject([{ role: 'label' }, { role: 'receipt' }]);
  });

  it('returns to Capture when the only photo is removed', async () => {
    await pressButton('Remove photo');
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: 'Add a record' })).toBeOnTheScreen();
  });

  it('attaches to an existing record found by search', async () => {
    await pressRadio('Receipt');
    await pressButton('Add to an existing record');
    await typeText('Search records', 'dishw');
    await waitFor(() => expect(listButtonNames(/, Appliance$/)).toHaveLength(1));

    await pressButton(/^Dishwasher,/);
    await screen.findByRole('heading', { name: 'Dishwasher' });

    expect(await readStoredPhotos()).toMatchObject([{ role: 'label' }, { role: 'receipt' }]);
  });
});

describe('storage', () => {
  it('stores a rotated 4032 × 3024 photo upright at 1536 × 2048, without metadata', async () => {
    await openCapture();
    await reviewPhotos('Camera', [await createJpeg({ width: 4032, height: 3024, orientation: 6 })]);

    const [photo] = await saveReviewedPhotos();

    const readMetadata = path =>
      readImageMetadata(device.fileStore.readBytes(`/documents/${path}`));
    expect(photo).toMatchObject({ width: 1536, height: 2048 });
    expect(await readMetadata(photo.filePath)).toMatchObject({
      format: 'jpeg',
      width: 1536,
      height: 2048,
    });
    expect(await readMetadata(photo.thumbnailPath)).toMatchObject({ width: 300, height: 400 });
    expect(await readMetadata(photo.filePath)).not.toHaveProperty('exif');
  });

  it('leaves no temporary or draft file after Save', async () => {
    await openCapture();
    await reviewPhotos('Camera');

    const photos = await saveReviewedPhotos();

    expect(listFilePaths(device)).toEqual(listPhotoFilePaths(device, photos));
  });

  it('keeps the draft intact when the disk is full', async () => {
    await openCapture();
    await reviewPhotos('Camera');
    await pressButton('Fill in myself');
    await typeText('Title', 'Boiler');
    device.fileStore.setFreeByteCount(0);
    await pressButton('Save');
    await screen.findByText(/^Your phone is out of storage/);

    device.fileStore.setFreeByteCount(DEFAULT_FREE_BYTE_COUNT);
    await saveAndOpenDetail('Boiler');

    expect(await readStoredPhotos()).toHaveLength(1);
  });

  it('opens photos after the documents directory moves', async () => {
    const { photos } = await addRecord(device, { photoRoles: ['label'] });
    const entries = new Map(
      [...device.fileStore.entries].map(([path, bytes]) => [
        path.replace('/documents', '/moved'),
        bytes,
      ]),
    );

    await renderApp({
      ...device,
      fileStore: createMemoryFileStore({ entries, documentsDirectory: '/moved' }),
    });
    await openRecord('Dishwasher');

    expect(screen.getByTestId('photo')).toHaveProp('source', {
      uri: `file:///moved/${photos[0].filePath}`,
    });
  });

  it('shows a placeholder for a missing file', async () => {
    await addRecord(device, { photoRoles: ['label'] });
    await renderApp(device);
    await openRecord('Dishwasher');

    fireEvent(screen.getByTestId('photo'), 'error');

    expect(screen.getByText('Photo isn’t on this phone')).toBeOnTheScreen();
  });
});

describe('attaching later', () => {
  async function openRecordWithPhotos(photoCount) {
    const record = await addRecord(device, { photoRoles: Array(photoCount).fill('label') });
    await renderApp(device);
    await openRecord('Dishwasher');
    return record;
  }

  async function replacePhotoInEditor() {
    await pressButton('Edit');
    await pressButton('Label photo, 1 of 1');
    await pressButton('Remove photo');
    await takePhotoInEditor();
    await pressRadio('Invoice');
    await pressButton('Done');
  }

  it('adds a photo from Record detail', async () => {
    await openRecordWithPhotos(1);
    await pressButton(/^Add photo/);
    await reviewPhotos('Camera');

    await pressButton('Add to Dishwasher');

    expect(await screen.findByRole('button', { name: 'Label photo, 2 of 2' })).toBeOnTheScreen();
  });

  it('limits a library selection to the remaining allowance', async () => {
    const selectPhotos = jest.spyOn(device.photoPicker, 'selectPhotos');
    await openRecordWithPhotos(7);

    await pressButton(/^Add photo/);
    await pressButton(/^Photo library/);

    expect(selectPhotos).toHaveBeenCalledWith(3);
  });

  it('says why no more than 10 photos fit', async () => {
    await openRecordWithPhotos(10);

    await pressButton('Edit');
    await screen.findByText('10 of 10');

    expect(screen.getByText(LIMIT_NOTE)).toBeOnTheScreen();
    expect(listButtonNames(/^Add photo/)).toEqual([]);
  });

  it('applies photo changes in the editor on Save', async () => {
    await openRecordWithPhotos(1);
    await replacePhotoInEditor();

    await saveAndOpenDetail('Dishwasher');

    expect(await readStoredPhotos()).toMatchObject([{ role: 'invoice' }]);
    expect(listFilePaths(device)).toEqual(listPhotoFilePaths(device, await readStoredPhotos()));
  });

  it('reverts photo changes in the editor on Discard', async () => {
    const { photos } = await openRecordWithPhotos(1);
    await replacePhotoInEditor();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await readStoredPhotos()).toEqual(photos);
    expect(listFilePaths(device)).toEqual(listPhotoFilePaths(device, photos));
  });
});

describe('after the process is killed with the camera open', () => {
  beforeEach(async () => {
    jest.spyOn(device.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => undefined));
    await renderApp(device);
    await openNewRecordEditor();
    await typeText('Title', 'Boiler');
    await typeText('Serial', 'SN88213');
    await takePhotoInEditor();
  });

  it('offers the typed values on the next launch', async () => {
    await restartApp(device);

    await pressButton('Continue');

    expect(await screen.findByLabelText('Serial')).toHaveDisplayValue('SN88213');
  });

  it('saves the interrupted photo with the draft', async () => {
    device.photoPicker.writeTemporaryFile(await createJpeg({ width: 44 }));
    await restartApp(device);

    await pressButton('Continue');
    await saveAndOpenDetail('Boiler');

    expect(await readStoredPhotos()).toMatchObject([{ width: 44 }]);
    expect(listFilePaths(device)).toEqual(listPhotoFilePaths(device, await readStoredPhotos()));
  });

  it('removes every file when the draft is discarded', async () => {
    device.photoPicker.writeTemporaryFile(await createJpeg());
    await restartApp(device);

    await pressButton('Discard draft');

    expect(listFilePaths(device)).toEqual([]);
  });
});

describe('a recovered draft without a title', () => {
  async function killProcessAndContinue() {
    await pressButton('Add photo');
    await pressButton('Camera');
    await restartApp(device);
    await pressButton('Continue');
  }

  it('opens in the editor when it belongs to a saved record', async () => {
    await addRecord(device, { photoRoles: ['label'] });
    await renderApp(device);
    await openRecord('Dishwasher');
    await pressButton('Edit');
    await typeText('Title', '');

    await killProcessAndContinue();

    expect(await screen.findByRole('heading', { name: 'Edit record' })).toBeOnTheScreen();
  });

  it('keeps the kind that the user chose', async () => {
    await openCapture();
    await reviewPhotos('Camera');
    await pressButton('Fill in myself');
    await selectOption('Kind', 'repair');

    await killProcessAndContinue();
    await pressButton('Fill in myself');

    expect(await screen.findByRole('button', { name: 'Kind, Repair' })).toBeOnTheScreen();
  });
});
