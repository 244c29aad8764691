import { test } from './screenshotTest';

test('warranty list, detail and viewer', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Warranties');
  await captureScreen('warranties');
  await app.pressButton(/^Dishwasher,/);
  await captureScreen('warranties-detail');
  await app.pressButton('Zoom receipt');
  await captureScreen('warranties-viewer');
  await app.pressButton('Photo options');
  await captureScreen('warranties-viewer-options');
  await app.dismissSheet();
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Expired, 3');
  await app.getByRole('button', /^Refrigerator,/).evaluate(row => row.scrollIntoView());
  await captureScreen('warranties-expired');
  await app.pressButton(/^Refrigerator,/);
  await captureScreen('warranties-detail-expired');
  await app.pressButton('Add receipt');
  await captureScreen('warranties-add-receipt');
});

test('warranty states', async ({ app, captureScreen }) => {
  await app.launch({ plan: 'expired' });
  await app.waitForAnimations();
  await app.setOption('storage', 'failing');
  await app.openTab('Warranties');
  await captureScreen('warranties-error');
  await app.setOption('storage', 'slow');
  await app.pressButton('Retry');
  await captureScreen('warranties-loading');
  await app.setOption('storage', 'normal');
  await app.getByRole('button', /^Dishwasher,/).waitFor();
  await captureScreen('warranties-read-only');
  await app.setOption('storage', 'photosMissing');
  await app.pressButton(/^Dishwasher,/);
  await captureScreen('warranties-missing-photo');
});

test('no current warranties', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty' });
  await app.openTab('Warranties');
  await captureScreen('warranties-empty');
  await app.pressButton('Add a record');
  await app.pressButton(/^Enter without a photo/);
  await app.typeText(
    'Title',
    'Whole-house reverse osmosis water filtration system with the ultraviolet lamp',
  );
  await app.typeText('Serial', 'RO7-2024-000018842-UV-REV-C-0091');
  await app.selectDate('Warranty expires', '2026-05-01');
  await app.pressButton('Save');
  await captureScreen('warranties-long-title-detail');
  await app.pressButton('Back');
  await app.pressButton('Expired, 1');
  await captureScreen('warranties-only-expired');
});
