import { expect } from '@playwright/test';
import { test } from './previewApp';

test('a user dismisses first launch, then buys Lifetime from the banner', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ data: 'empty', plan: 'none', systemBars: 'visible' });
  await expect(app.getByRole('button', 'Start 7-day free trial')).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole('button', 'Privacy')).toBeInViewport({ ratio: 1 });
  await app.expectAccessible();

  await app.pressButton('Close');
  await app.pressButton('See plans');
  await app.pressRadio(/^Lifetime/);
  await app.pressButton('Buy Lifetime for $49.99');
  await expect(app.getByRole('button', 'Add a record')).toBeVisible();

  await app.openTab('Settings');
  await app.expectAccessible();
  await app.setOption('store', 'unreachable');
  await app.reload();
  await expect(app.getByRole('button', 'Add a record')).toBeVisible();
});
