import { expect } from '@playwright/test';
import { test } from './previewApp';

test('a first task keeps its history and due date after a reload', async ({ app, page }) => {
  await app.launch({ data: 'empty' });
  await app.openTab('Maintenance');
  await app.pressButton(/^Replace furnace filter,/);
  await app.expectAccessible();

  await app.pressButton('Save');
  await app.pressButton('Add with date or note');
  await app.selectDate('Date done', '2026-10-02');
  await app.getByRole('textbox', 'Note').pressSequentially('Used the last spare');
  await app.expectAccessible();

  await app.pressButton('Add to history');
  await expect(page.getByText('Was due Jan 2, 2027')).toBeVisible();
  await app.expectAccessible();

  await app.pressButton('Back');
  await app.pressButton('Mark done, Replace furnace filter');
  await expect(page.getByText('Done. Next due Apr 8.')).toBeVisible();
  await app.expectAccessible();

  await app.reload();
  await app.openTab('Maintenance');
  await app.pressButton('Replace furnace filter, Every 3 months, Due Apr 8');
  await expect(page.getByText('Used the last spare')).toBeVisible();
});
