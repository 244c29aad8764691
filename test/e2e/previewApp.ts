import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type {
  LaunchParameters,
  OptionName,
  PreviewOptions,
} from '../../dev/preview/previewOptions';

type Name = string | RegExp;

/** Longer than the app's animations, which Playwright cannot observe. */
const ANIMATION_TIMEOUT_MS = 450;

/** Logged in the browser only, by React Navigation and the bottom sheet. */
const LIBRARY_WARNINGS = /props\.pointerEvents is deprecated|could not find scrollable ref/;

const DEFAULT_PARAMETERS = {
  data: 'sample',
  plan: 'trial',
  notifications: 'granted',
  now: '2027-01-08T09:41',
};

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

function createPreviewApp(page: Page, launchParameters: LaunchParameters) {
  const getByRole = (role: Parameters<Page['getByRole']>[0], name: Name) =>
    page.getByRole(role, { name, exact: true });
  const pressButton = (name: Name) => getByRole('button', name).click();
  const waitForAnimations = () => page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const waitForLaunch = () =>
    page.locator('#splash').waitFor({ state: 'detached', timeout: 90_000 });

  return {
    getByRole,
    pressButton,
    waitForAnimations,
    pressRadio: (name: Name) => getByRole('radio', name).click(),
    openTab: (name: string) => getByRole('tab', name).click(),
    typeText: (label: string, text: string) =>
      getByRole('textbox', label).or(getByRole('searchbox', label)).fill(text),

    /** Defaults to the sample household, in a trial, on 2027-01-08. */
    async launch(parameters: LaunchParameters & Partial<PreviewOptions> = {}) {
      const query = new URLSearchParams({
        ...DEFAULT_PARAMETERS,
        ...launchParameters,
        ...parameters,
      });
      await page.goto(`/?${query.toString()}`);
      await waitForLaunch();
    },
    async reload() {
      await page.reload();
      await waitForLaunch();
    },
    async setOption<Option extends OptionName>(name: Option, value: PreviewOptions[Option]) {
      const option: [OptionName, PreviewOptions[OptionName]] = [name, value];
      await page.evaluate(entry => window.previewControls.setOption(...entry), option);
    },
    async selectOption(label: string, optionLabel: string) {
      await getByRole('combobox', label).selectOption({ label: optionLabel });
    },
    async selectDate(label: string, date: string) {
      await pressButton(new RegExp(`^${label},`));
      await page.getByLabel(`Choose ${label.toLowerCase()}`).fill(date);
      await pressButton('Done');
      await getByRole('dialog', label).waitFor({ state: 'detached' });
    },
    async dismissSheet() {
      await getByRole('button', 'Dismiss')
        .last()
        .click({ position: { x: 10, y: 5 } });
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    /** Presses a button that opens a picker, and answers it with `files`. */
    async chooseFiles(buttonName: Name, files: Buffer[]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(buttonName),
      ]);
      await chooser.setFiles(
        files.map((buffer, index) => ({
          name: `file-${index}`,
          mimeType: 'application/octet-stream',
          buffer,
        })),
      );
    },
    /** Checks roles, labels and contrast with axe-core, in both themes. */
    async expectAccessible() {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForAnimations();
        const { violations } = await new AxeBuilder({ page })
          .include('#app')
          // A toast can fade out during the scan, which axe reports as low contrast.
          .exclude('[role="status"]')
          .withTags(['wcag2a', 'wcag2aa'])
          .analyze();
        expect(
          violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`)),
        ).toEqual([]);
      }
    },
  };
}

export type PreviewApp = ReturnType<typeof createPreviewApp>;

/** Adds the `app` fixture, which also fails a test on any console error or warning. */
export const test = baseTest.extend<{
  app: PreviewApp;
  launchParameters: LaunchParameters;
  expectedConsoleMessage: RegExp | null;
}>({
  launchParameters: [{}, { option: true }],
  expectedConsoleMessage: [null, { option: true }],
  app: async ({ page, launchParameters, expectedConsoleMessage }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(String(error.stack)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    await runTest(createPreviewApp(page, launchParameters));
    const unexpectedMessages = messages.filter(
      text => !LIBRARY_WARNINGS.test(text) && !expectedConsoleMessage?.test(text),
    );
    expect(unexpectedMessages).toEqual([]);
  },
});
