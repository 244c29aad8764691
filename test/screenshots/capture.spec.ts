import { renderLabelPhoto, renderReceiptPhoto } from '../e2e/samplePhotos';
import { test } from './screenshotTest';

test('capture and review', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressButton('Add a record');
  await captureScreen('capture');
  await app.chooseFiles(/^Photo library/, [await renderLabelPhoto(), await renderReceiptPhoto()]);
  await app.getByRole('button', 'Retake').waitFor();
  await captureScreen('capture-review');
  await app.pressButton('Add to an existing record');
  await captureScreen('capture-record-picker');
  await app.dismissSheet();
  await app.pressButton('Add photo');
  await captureScreen('capture-source-sheet');
  await app.setOption('camera', 'blocked');
  await app.pressButton('Camera');
  await captureScreen('capture-access-sheet');
  await app.dismissSheet();
  await app.pressButton('Remove photo');
  await captureScreen('capture-remove-photo');
  await app.dismissSheet();
  await app.pressButton('Fill in myself');
  await app.pressButton('Label photo, 1 of 2');
  await captureScreen('capture-editor-photo-sheet');
  await app.reload();
  await captureScreen('capture-draft-recovery');
});

test('capture access problems', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty', camera: 'denied', library: 'blocked' });
  await app.pressButton('Add a record');
  await app.pressButton('Camera');
  await captureScreen('capture-camera-denied');
  await app.pressButton(/^Photo library/);
  await captureScreen('capture-library-blocked');
  await app.setOption('camera', 'unavailable');
  await app.pressButton(/^Camera/);
  await captureScreen('capture-no-camera');
});

test('capture progress and limit', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty' });
  await app.pressButton('Add a record');
  await app.getByRole('button', 'Camera').waitFor();
  await app.setOption('storage', 'slow');
  await app.chooseFiles(/^Photo library/, Array<Buffer>(10).fill(await renderReceiptPhoto()));
  await captureScreen('capture-progress');
  await app.setOption('storage', 'normal');
  await app.getByRole('button', 'Retake').waitFor();
  await captureScreen('capture-limit');
});
