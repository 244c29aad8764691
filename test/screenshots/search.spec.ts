import { test } from './screenshotTest';

const PROBLEM_FIELD = 'Describe the problem';

test('Home and "Something broke?"', async ({ app, captureScreen }) => {
  await app.launch();
  await captureScreen('home');
  await app.pressButton('Something broke?');
  await captureScreen('search-examples');
  await app.typeText(PROBLEM_FIELD, 'dishwasher leaking');
  await captureScreen('search-results');
  await app.typeText(PROBLEM_FIELD, 'drian pump');
  await captureScreen('search-corrected');
  await app.typeText(PROBLEM_FIELD, 'living room paint');
  await captureScreen('search-paint');
  await app.typeText(PROBLEM_FIELD, 'fridge is warm');
  await captureScreen('search-synonym');
  await app.typeText(PROBLEM_FIELD, 'Trampoline');
  await captureScreen('search-no-match');
  await app.pressButton('Back');
  await app.openTab('Records');
  await app.typeText('Search records', 'norvik washer');
  await captureScreen('search-records');
});

test('empty Home, then a record with long values', async ({ app, captureScreen }) => {
  await app.launch({ data: 'empty' });
  await captureScreen('home-empty');
  await app.pressButton('Something broke?');
  await app.typeText(
    PROBLEM_FIELD,
    'Air source heat pump with the buffer tank and the weather sensor',
  );
  await app.pressButton('Add one');
  await app.typeText('Model', 'AS-12');
  await app.typeText('Serial', 'HP12-2025-000073315-EU-REV-B-0204');
  await app.typeText('Name', 'Northern Lakes Heating, Cooling and Ventilation');
  await app.typeText('Phone', '555-0123');
  await app.pressButton('Save');
  await app.getByRole('button', 'Edit').waitFor();
  await app.pressButton('Back');
  await captureScreen('search-long-values');
});

test('read-only, failing and slow states', async ({ app, captureScreen }) => {
  await app.launch({ plan: 'expired', data: 'empty' });
  await captureScreen('home-empty-read-only');
  await app.launch({ plan: 'expired' });
  await captureScreen('home-read-only');
  await app.pressButton('Something broke?');
  await app.setOption('storage', 'failing');
  await app.typeText(PROBLEM_FIELD, 'Trampoline');
  await captureScreen('search-error');
  await app.setOption('storage', 'slow');
  await app.pressButton('Retry');
  await captureScreen('search-loading');
  await app.setOption('storage', 'normal');
  await app.getByRole('heading', 'No matching record').waitFor();
  await captureScreen('search-no-match-read-only');
});
