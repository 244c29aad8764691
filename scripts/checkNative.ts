import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { checkAutolinking } from './native/checkAutolinking';
import { checkCodegen } from './native/checkCodegen';
import { checkReleaseBundle } from './native/checkReleaseBundle';
import { checkStoreBilling } from './native/checkStoreBilling';
import { PLATFORMS } from './native/platforms';
import { PROJECT_DIRECTORY } from './native/runCommand';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/native');
const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');

/** Runs the build steps that need no platform SDK. Each check returns a summary or throws. */
async function checkNative(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  console.log(await checkAutolinking());
  console.log(await checkCodegen(CODEGEN_DIRECTORY));
  console.log(await checkStoreBilling(CODEGEN_DIRECTORY));
  for (const platform of PLATFORMS) {
    console.log(await checkReleaseBundle(platform, OUTPUT_DIRECTORY));
  }
}

checkNative().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
