import { PROJECT_ROOT } from '../e2e/baseConfig';
import { test as previewTest } from '../e2e/previewApp';

/** Adds `captureScreen`, which writes output/screenshots/PROJECT/NAME-THEME.png for both themes. */
export const test = previewTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  captureScreen: async ({ page, app }, runTest, { project }) => {
    await runTest(async name => {
      await app.waitForAnimations();
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        // Icons take their color from JavaScript, one frame after the stylesheet changes.
        await page.evaluate(
          () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        await page.screenshot({
          path: `${PROJECT_ROOT}/output/screenshots/${project.name}/${name}-${colorScheme}.png`,
        });
      }
    });
  },
});
