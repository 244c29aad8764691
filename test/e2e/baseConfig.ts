import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { BUNDLE_URL, PREVIEW_URL } from '../../dev/preview/server/address';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export const previewServer = {
  command: 'npm run preview',
  cwd: PROJECT_ROOT,
  url: BUNDLE_URL,
  timeout: 300_000,
  reuseExistingServer: true,
};

export const baseConfig = {
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
} satisfies PlaywrightTestConfig;
