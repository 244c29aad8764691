import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from '../../dev/preview/server/address';
import { baseConfig, previewServer, PROJECT_ROOT } from './baseConfig';

const readingServer = {
  command: 'npm run server',
  cwd: PROJECT_ROOT,
  env: { HOST: '127.0.0.1', PORT: '8787', CORS_ORIGINS: PREVIEW_URL },
  url: 'http://127.0.0.1:8787/health',
  timeout: 300_000,
  reuseExistingServer: true,
};

export default defineConfig({
  ...baseConfig,
  outputDir: `${PROJECT_ROOT}/output/e2e`,
  webServer: [previewServer, readingServer],
});
