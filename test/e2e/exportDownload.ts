import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { PreviewApp } from './previewApp';

/** Starts the export on the open Export screen, and returns the zip that the preview downloads. */
export async function downloadExport(page: Page, app: PreviewApp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export and share'),
  ]);
  await app.getByRole('heading', 'Export shared').waitFor();
  return readFile(await download.path());
}
