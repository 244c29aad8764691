import { defineConfig } from '@playwright/test';
import type { LaunchParameters } from '../../dev/preview/previewOptions';
import { baseConfig, previewServer, PROJECT_ROOT } from '../e2e/baseConfig';

export default defineConfig<{ launchParameters: LaunchParameters }>({
  ...baseConfig,
  timeout: 300_000,
  outputDir: `${PROJECT_ROOT}/output/screenshot-failures`,
  webServer: [previewServer],
  use: { ...baseConfig.use, deviceScaleFactor: 2, launchParameters: { systemBars: 'visible' } },
  projects: [
    { name: 'regular' },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'large-text', use: { launchParameters: { systemBars: 'visible', textScale: '2' } } },
  ],
});
