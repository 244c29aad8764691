import { test } from './screenshotTest';

test('record list and detail', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Records');
  await captureScreen('records');
  await app.pressButton(/^Room,/);
  await captureScreen('records-filter-sheet');
  await app.pressRadio('Kitchen');
  await captureScreen('records-filtered');
  await app.typeText('Search records', 'trampoline');
  await captureScreen('records-no-match');
  await app.pressButton('Show all records');
  await app.pressButton(/^Living room walls,/);
  await captureScreen('detail-paint');
  await app.pressButton('Back');
  await app.pressButton(/^Drain pump replaced,/);
  await captureScreen('detail-repair');
  await app.pressButton(/^Dishwasher,/);
  await captureScreen('detail');
  await app.getByRole('button', /^Add photo/).scrollIntoViewIfNeeded();
  await captureScreen('detail-lower');
  await app.pressButton('Call Plumb Co');
  await captureScreen('detail-no-dialer');
  await app.dismissSheet();
  await app.pressButton('More');
  await captureScreen('detail-menu');
  await app.pressButton('Delete');
  await captureScreen('detail-delete');
});

test('record editor', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Warranties');
  await app.pressButton(/^Dishwasher,/);
  await app.pressButton('Edit');
  await captureScreen('editor');
  await app.typeText('Phone', '555-01');
  await app.pressButton('Save');
  await captureScreen('editor-error');
  await app.pressButton('Add tag');
  await captureScreen('editor-tag-sheet');
  await app.dismissSheet();
  await app.selectOption('Room', 'New room…');
  await captureScreen('editor-room-sheet');
  await app.dismissSheet();
  await app.pressButton(/^Purchase date,/);
  await captureScreen('editor-date-sheet');
  await app.dismissSheet();
  await app.pressButton(/^Currency,/);
  await captureScreen('editor-currency-sheet');
  await app.dismissSheet();
  await app.typeText('Phone', '555-0100');
  await app.setOption('storage', 'failing');
  await app.pressButton('Save');
  await captureScreen('editor-save-failed');
  await app.setOption('storage', 'normal');
  await app.pressButton('Close');
  await captureScreen('editor-discard');
  await app.dismissSheet();
  await app.setOption('plan', 'expired');
  await captureScreen('editor-read-only');
});

test('empty records and a new paint record', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty' });
  await app.openTab('Records');
  await captureScreen('records-empty');
  await app.pressButton('Add a record');
  await app.pressButton(/^Enter without a photo/);
  await app.selectOption('Kind', 'Paint');
  await captureScreen('editor-paint');
});

test('start-up errors', async ({ app, captureScreen }) => {
  await app.launch({ data: 'newerVersion' });
  await captureScreen('startup-newer-version');
  await app.setOption('storage', 'failing');
  await app.reload();
  await captureScreen('startup-error');
});

test.describe(() => {
  test.use({ expectedConsoleMessage: /Simulated render error/ });

  test('render error', async ({ app, page, captureScreen }) => {
    await app.launch();
    await page.evaluate(() => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        get() {
          throw new Error('Simulated render error');
        },
      });
      document.querySelector<HTMLElement>('[role=tab][aria-label=Records]')?.click();
    });
    await app.getByRole('heading', 'Something went wrong').waitFor();
    await captureScreen('render-error');
  });
});
