import { expect } from '@playwright/test';
import { downloadExport } from './exportDownload';
import { test } from './previewApp';

test('an export restores on an empty phone without a plan', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.expectAccessible();
  await app.pressButton(/^Export all/);
  const archive = await downloadExport(page, app);
  await app.expectAccessible();

  await app.launch({ data: 'empty', plan: 'expired' });
  await app.openTab('Settings');
  await app.pressButton(/^Restore from an export,/);
  await app.chooseFiles('Choose a file', [archive]);
  await app.getByRole('heading', 'Ready to restore').waitFor();
  await app.expectAccessible();
  await app.pressButton('Restore');
  await app.pressButton('See your records');

  const thumbnail = app.getByRole('button', /^Dishwasher,/).locator('img');
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});

test('renaming a room onto another merges them', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton(/^Rooms/);
  await app.pressButton(/^Garage,/);
  await app.pressButton('Rename');
  await app.typeText('Room name', 'basement');
  await app.pressButton('Save');
  await app.pressButton('Merge rooms');

  await expect(app.getByRole('button', /^Basement,/)).toBeVisible();
  await expect(app.getByRole('button', /^Garage,/)).toBeHidden();
  await app.expectAccessible();
});
