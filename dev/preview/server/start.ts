import { execFileSync, spawn } from 'node:child_process';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { loadConfig, runServer } from 'metro';
import serveStatic from 'serve-static';
import { BUNDLE_URL, PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './address';

const STYLESHEET_DIRECTORY = 'output/preview';

const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'assets',
  STYLESHEET_DIRECTORY,
  'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
];

const TAILWIND_ARGUMENTS = [
  require.resolve('tailwindcss/lib/cli.js'),
  `--config=${path.join(__dirname, 'tailwind.config.js')}`,
  '--input=global.css',
  `--output=${STYLESHEET_DIRECTORY}/tailwind.css`,
];

async function startPreviewServer() {
  execFileSync(process.execPath, TAILWIND_ARGUMENTS, { stdio: 'pipe' });
  // The watcher exits when its standard input closes, which happens when this process ends.
  spawn(process.execPath, [...TAILWIND_ARGUMENTS, '--watch'], {
    stdio: ['pipe', 'ignore', 'ignore'],
  });

  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: PREVIEW_PORT,
  });
  await runServer(config, {
    host: PREVIEW_HOST,
    unstable_extraMiddleware: STATIC_DIRECTORIES.map(directory =>
      serveStatic<ServerResponse>(directory),
    ),
  });

  console.log(`Building the preview for ${PREVIEW_URL}`);
  await (await fetch(BUNDLE_URL)).arrayBuffer();
  console.log(`Preview ready: ${PREVIEW_URL}`);
}

void startPreviewServer();
