import type { Page } from '@playwright/test';
import { READING_PATH } from '../../contracts/reading';
import { drawPaintLid } from '../../dev/sample/sampleImages';
import type { ReadingValues } from '../../src/domain/applyReading';
import { renderJpeg, type PreviewApp } from '../e2e/previewApp';
import { renderLabelPhoto, renderReceiptPhoto } from '../e2e/samplePhotos';
import {
  buildReadingFields,
  LABEL_VALUES,
  PAINT_LID_VALUES,
  RECEIPT_VALUES,
} from '../support/sampleReadings';
import { test } from './screenshotTest';

const READING_URL_PATTERN = `**${READING_PATH}`;

async function setReadingResponse(page: Page, values: ReadingValues) {
  const json = { fields: buildReadingFields(values) };
  await page.route(READING_URL_PATTERN, route => route.fulfill({ json }));
}

async function reviewPhoto(app: PreviewApp, photo: Buffer) {
  await app.chooseFiles(/^Photo library/, [photo]);
  await app.getByRole('button', 'Retake').waitFor();
}

test('reading a label and a receipt', async ({ app, page, captureScreen }) => {
  await app.launch({ data: 'empty' });
  await app.pressButton('Add a record');
  await reviewPhoto(app, await renderLabelPhoto());
  await captureScreen('reading-review');
  await app.pressButton('Read with AI');
  await captureScreen('reading-consent');
  await page.route(READING_URL_PATTERN, () => undefined);
  await app.pressButton('Send and read');
  await captureScreen('reading-progress');

  await app.pressButton('Back');
  await setReadingResponse(page, LABEL_VALUES);
  await app.pressButton('Read with AI');
  await app.getByRole('button', 'Confirm all').waitFor();
  await captureScreen('reading-label');

  await app.pressButton('Add photo');
  await app.chooseFiles('Photo library', [await renderReceiptPhoto()]);
  await app.getByRole('button', 'Done').waitFor();
  await captureScreen('reading-photo-sheet');
  await app.pressButton('Done');
  await captureScreen('reading-next-photo');
  await setReadingResponse(page, RECEIPT_VALUES);
  await app.pressButton('Read photo 2 too');
  await app.pressButton('Send and read');
  await app.getByRole('button', 'Confirm suggested cost').scrollIntoViewIfNeeded();
  await captureScreen('reading-label-and-receipt');

  await app.pressButton('Confirm all');
  await app.pressButton('Receipt photo, 2 of 2');
  await app.pressButton('Read with AI');
  await page.getByText(/^Nothing new/).waitFor();
  await captureScreen('reading-nothing-new');
});

test('reading a paint lid after two problems', async ({ app, page, captureScreen }) => {
  const paintLid = drawPaintLid('Southwick Paints', 'Pure White', 'SW-7005', 'eggshell', '#f1efe8');
  await app.launch({ data: 'empty' });
  await app.pressButton('Add a record');
  await reviewPhoto(app, await renderJpeg(paintLid));
  await page.route(READING_URL_PATTERN, route => route.fulfill({ body: 'malformed' }));
  await app.pressButton('Read with AI');
  await app.pressButton('Send and read');
  await app.getByRole('button', 'Try again').waitFor();
  await captureScreen('reading-failed');

  await setReadingResponse(page, {});
  await app.pressButton('Try again');
  await page.getByText(/^No details found/).waitFor();
  await captureScreen('reading-no-details');

  await setReadingResponse(page, PAINT_LID_VALUES);
  await app.pressButton('Label photo, 1 of 1');
  await app.pressButton('Read with AI');
  await app.getByRole('button', 'Confirm all').waitFor();
  await captureScreen('reading-paint-lid');
});

test('reading offline', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty', network: 'offline' });
  await app.pressButton('Add a record');
  await captureScreen('reading-offline-capture');
  await reviewPhoto(app, await renderLabelPhoto());
  await captureScreen('reading-offline-review');
  await app.pressButton('Fill in myself');
  await app.pressButton('Label photo, 1 of 1');
  await captureScreen('reading-offline-photo-sheet');
});

test('reading a photo for a saved record', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Warranties');
  await app.pressButton(/^Dishwasher,/);
  await app.pressButton('More');
  await app.pressButton('Add photo');
  await reviewPhoto(app, await renderReceiptPhoto());
  await captureScreen('reading-attachment-review');
});
