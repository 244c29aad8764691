import { expect } from '@playwright/test';
import { test } from './previewApp';
import { renderLabelPhoto, renderReceiptPhoto } from './samplePhotos';

/** As long as the app waits for the server. */
const READING_TIMEOUT = { timeout: 30_000 };

test('the reading server fills one record from a label and a receipt', async ({ app, page }) => {
  await app.launch({ data: 'empty' });
  await app.pressButton('Add a record');
  await app.chooseFiles(/^Photo library/, [await renderLabelPhoto(), await renderReceiptPhoto()]);
  await app.pressButton('Read with AI');
  await app.expectAccessible();

  await app.pressButton('Send and read');
  await expect(app.getByRole('textbox', 'Model')).toHaveValue('DW-450', READING_TIMEOUT);
  await expect(app.getByRole('textbox', 'Serial')).toHaveValue('SN88213');

  await app.pressButton('Read photo 2 too');
  await app.pressButton('Send and read');
  await expect(app.getByRole('textbox', 'Cost')).toHaveValue('725.46', READING_TIMEOUT);
  await app.expectAccessible();

  await app.pressButton('Confirm all');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Dishwasher')).toBeVisible();
  await expect(app.getByRole('button', 'Receipt photo, 2 of 2')).toBeVisible();
  await expect(page.getByText('Jan 18, 2025')).toBeVisible();
});
