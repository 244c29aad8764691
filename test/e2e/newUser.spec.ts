import { expect } from '@playwright/test';
import { downloadExport } from './exportDownload';
import { test } from './previewApp';
import { renderReceiptPhoto } from './samplePhotos';

const HOUSEHOLD = [
  ['Appliance', 'Combi boiler'],
  ['Appliance', 'Fridge freezer'],
  ['Appliance', 'Tumble dryer'],
  ['Appliance', 'Induction hob'],
  ['Appliance', 'Wi-Fi router'],
  ['Paint', 'Hallway walls'],
  ['Receipt', 'Mattress'],
  ['Repair', 'Chimney repointed'],
  ['Other', 'Stopcock'],
  ['Other', 'Fuse box'],
] as const;

test('a home survives a breakdown, a claim, a lapse and a move to a new phone', async ({
  app,
  page,
}) => {
  test.slow();
  await app.launch({ data: 'empty', plan: 'none' });
  await app.pressButton('Start 7-day free trial');

  await test.step('enter ten records', async () => {
    for (const [kind, title] of HOUSEHOLD) {
      await app.pressButton('Add a record');
      await app.pressButton(/^Enter without a photo/);
      await app.typeText('Title', title);
      await app.selectOption('Kind', kind);
      if (kind === 'Appliance') await app.pressRadio('5 years');
      await app.pressButton('Save');
      await app.getByRole('heading', title).waitFor();
      await app.pressButton('Back');
    }
  });

  await test.step('find what broke and log its repair', async () => {
    await app.pressButton(/^Something broke/);
    await page.getByRole('searchbox').fill('no hot water');
    await page.getByRole('button', { name: /^Combi boiler/ }).click();
    await app.pressButton('Add service entry');
    await app.typeText('Title', 'Diverter valve replaced');
    await app.typeText('Name', 'Valley Heating');
    await app.typeText('Phone', '555.010.0177');
    await app.pressButton('Save');
    await expect(app.getByRole('button', 'Call Valley Heating')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await test.step('add the receipt and share a claim', async () => {
    await app.openTab('Warranties');
    await app.pressButton('Add receipt, Combi boiler');
    await app.chooseFiles('Camera', [await renderReceiptPhoto()]);
    await app.pressButton('Add to Combi boiler');
    await app.pressButton(/^Combi boiler,/);
    await Promise.all([
      page.waitForEvent('download', download => download.suggestedFilename() === 'receipt-1.jpg'),
      app.pressButton('Share for a claim'),
    ]);
    await app.pressButton('Back');
  });

  await test.step('buy Lifetime after the plan lapses', async () => {
    await app.setOption('plan', 'expired');
    await app.pressButton('See plans');
    await app.pressRadio(/^Lifetime/);
    await app.pressButton(/^Buy Lifetime/);
    await expect(app.getByRole('button', 'Add a record')).toBeVisible();
  });

  await test.step('export, and restore into a fresh install', async () => {
    await app.openTab('Settings');
    await app.pressButton(/^Export all/);
    const archive = await downloadExport(page, app);
    await app.launch({ data: 'empty', plan: 'none' });
    await app.pressButton('Close');
    await app.pressButton('Restore from an export');
    await app.chooseFiles('Choose a file', [archive]);
    await app.pressButton('Restore');
    await app.pressButton('See your records');
  });

  await expect(page.getByPlaceholder('Search 11 records')).toBeVisible();
  await expect(app.getByRole('button', /^Combi boiler,/).locator('img')).toHaveJSProperty(
    'naturalHeight',
    400,
  );
});
