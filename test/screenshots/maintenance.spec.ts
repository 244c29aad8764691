import { test } from './screenshotTest';

test('task list and detail', async ({ app, page, captureScreen }) => {
  await app.launch();
  await app.openTab('Maintenance');
  await captureScreen('maintenance');
  await app.pressButton(/^Replace furnace filter,/);
  await captureScreen('task-detail');
  await app.pressButton('Add with date or note');
  await app.waitForAnimations();
  await app.selectDate('Date done', '2027-01-05');
  await app.typeText('Note', 'Bought a pack of six');
  await captureScreen('task-completion');
  await app.pressButton('Add to history');
  await captureScreen('task-detail-done');
  await app.pressButton('Remove Jan 5, 2027');
  await captureScreen('task-remove-entry');
  await app.dismissSheet();
  await app.pressButton('More');
  await captureScreen('task-menu');
  await app.pressButton('Pause');
  await captureScreen('task-detail-paused');
  await app.pressButton('More');
  await app.waitForAnimations();
  await app.pressButton('Delete');
  await captureScreen('task-delete');
  await app.dismissSheet();
  await app.pressButton('Back');
  await app.pressButton('Mark done, Clean dishwasher filter');
  await captureScreen('maintenance-done');
  await page.mouse.wheel(0, 3000);
  await app.pressButton('Paused, 2');
  await app.waitForAnimations();
  await page.mouse.wheel(0, 3000);
  await captureScreen('maintenance-paused');
});

test('the first task and the reminder prompt', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty', notifications: 'blocked' });
  await app.openTab('Maintenance');
  await captureScreen('maintenance-empty');
  await app.pressButton('Add a task');
  await captureScreen('task-editor-new');
  await app.typeText('Repeat every', '1.5');
  await app.pressButton('Save');
  await captureScreen('task-editor-errors');
  await app.pressButton('Close');
  await captureScreen('task-editor-discard');
  await app.pressButton('Keep editing');
  await app.typeText('Repeat every', '18');
  await app.typeText(
    'Title',
    'Replace the ultraviolet lamp and the sediment cartridge of the whole-house water filter',
  );
  await app.setOption('storage', 'failing');
  await app.pressButton('Save');
  await captureScreen('task-editor-save-error');
  await app.setOption('storage', 'normal');
  await app.pressButton('Save');
  await captureScreen('reminder-prompt');
  await app.pressButton('Turn on reminders');
  await captureScreen('task-detail-long-title');
  await app.pressButton('Back');
  await captureScreen('maintenance-long-title');
  await app.openTab('Settings');
  await captureScreen('reminders-blocked');
});

test('the tasks of a record', async ({ app, captureScreen }) => {
  await app.launch();
  await app.openTab('Records');
  await app.pressButton(/^Dishwasher,/);
  await app.getByRole('button', 'Add task').evaluate(button => button.scrollIntoView());
  await captureScreen('record-tasks');
  await app.pressButton(/^Clean dishwasher filter,/);
  await app.pressButton('Edit');
  await captureScreen('task-editor');
  await app.pressButton(/^Linked record,/);
  await captureScreen('task-record-picker');
});

test('task list states', async ({ app, captureScreen }) => {
  await app.launch({ plan: 'expired' });
  await app.waitForAnimations();
  await app.setOption('storage', 'failing');
  await app.openTab('Maintenance');
  await captureScreen('maintenance-error');
  await app.setOption('storage', 'slow');
  await app.pressButton('Retry');
  await captureScreen('maintenance-loading');
  await app.setOption('storage', 'normal');
  await app.getByRole('button', /^Replace furnace filter,/).waitFor();
  await captureScreen('maintenance-read-only');
  await app.pressButton(/^Replace furnace filter,/);
  await captureScreen('task-detail-read-only');
  await app.launch({ data: 'empty', plan: 'expired' });
  await app.openTab('Maintenance');
  await captureScreen('maintenance-empty-read-only');
});
