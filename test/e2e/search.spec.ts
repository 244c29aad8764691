import { expect } from '@playwright/test';
import { test } from './previewApp';

test('describes a problem, finds who to call and opens the record', async ({ app, page }) => {
  await app.launch();
  await app.getByRole('heading', 'Recent records').waitFor();
  await app.expectAccessible();

  await app.pressButton('Something broke?');
  await expect(app.getByRole('searchbox', 'Describe the problem')).toBeFocused();
  await page.keyboard.type('the dish washer is leaking');
  const bestMatch = app.getByRole('button', /^Dishwasher, .*Warranty: Expiring soon/);
  await expect(bestMatch).toBeInViewport();
  await expect(app.getByRole('button', 'Call Plumb Co')).toBeInViewport();
  await app.expectAccessible();

  await bestMatch.click();
  await expect(app.getByRole('heading', 'Service history')).toBeVisible();
});
