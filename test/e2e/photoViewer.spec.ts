import { expect, type Page } from '@playwright/test';
import { test } from './previewApp';

const CENTER = { x: 195, y: 400 };

async function dragFromCenter(page: Page, offsetX: number, offsetY: number) {
  await page.mouse.move(CENTER.x - offsetX / 2, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + offsetX / 2, CENTER.y + offsetY, { steps: 80 });
  await page.mouse.up();
}

function getReceiptBox(page: Page) {
  return page
    .getByTestId('zoom-gallery')
    .getByTestId('photo')
    .last()
    .evaluate(photo => photo.getBoundingClientRect());
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openTab('Warranties');
  await app.pressButton(/^Dishwasher,/);
  await app.pressButton('Zoom receipt');
  await app.getByRole('heading', 'Receipt').waitFor();
  await app.waitForAnimations();
});

test('a double tap zooms the photo', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(async () => (await getReceiptBox(page)).width).toBeGreaterThan(780);
});

test('a pinch zooms the photo', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 150; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({
        id,
        x: CENTER.x + offset,
        y: CENTER.y,
      })),
    });
  }

  await expect.poll(async () => (await getReceiptBox(page)).width).toBeGreaterThan(600);
});

test('a horizontal swipe shows the adjacent photo', async ({ app, page }) => {
  await dragFromCenter(page, 340, 0);

  await expect(app.getByRole('heading', 'Label')).toBeVisible();
});

test('a downward swipe closes the viewer', async ({ app, page }) => {
  await dragFromCenter(page, 0, 260);

  await expect(app.getByRole('heading', 'Dishwasher')).toBeVisible();
});
