import { expect } from '@playwright/test';
import { test } from './previewApp';
import { renderReceiptPhoto } from './samplePhotos';

test('a new user saves a receipt and finds it in Warranties after a reload', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.pressButton('Start 7-day free trial');
  await app.pressButton('Add a record');
  await app.expectAccessible();

  await app.chooseFiles(/^Photo library/, [await renderReceiptPhoto()]);
  await app.pressRadio('Receipt');
  await app.expectAccessible();

  await app.pressButton('Fill in myself');
  await app.typeText('Title', 'Dishwasher');
  await app.selectOption('Kind', 'Appliance');
  await app.pressRadio('2 years');
  await app.expectAccessible();

  await app.pressButton('Save');
  await expect(app.getByRole('dialog', 'Want a reminder?')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Turn on reminders');
  await expect(app.getByRole('heading', 'Dishwasher')).toBeVisible();
  await app.expectAccessible();

  await app.reload();
  await app.openTab('Warranties');
  await expect(
    app.getByRole('button', /^Dishwasher, 73\d days left/).locator('img'),
  ).toHaveJSProperty('naturalHeight', 400);
});

test('the list, detail, sheet and viewer of a claim are accessible', async ({ app }) => {
  await app.launch();
  await app.openTab('Records');
  await app.expectAccessible();
  await app.openTab('Warranties');
  await app.expectAccessible();
  await app.pressButton(/^Dishwasher,/);
  await app.expectAccessible();
  await app.pressButton('More');
  await app.expectAccessible();
  await app.dismissSheet();
  await app.pressButton('Zoom receipt');
  await app.expectAccessible();
});
