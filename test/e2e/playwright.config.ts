import { defineConfig } from '@playwright/test';
import { baseConfig, previewServer, PROJECT_ROOT } from './baseConfig';

export default defineConfig({
  ...baseConfig,
  outputDir: `${PROJECT_ROOT}/output/e2e`,
  webServer: [previewServer],
});
