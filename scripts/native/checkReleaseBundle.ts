import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Platform } from './platforms';
import { PROJECT_DIRECTORY, runCommand, runReactNativeScript } from './runCommand';

const MAX_BYTECODE_MEGABYTES = 7;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)[\\/]/;
const HERMES_COMPILER_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

async function assertReleaseSources(sourceMapPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  const sourcePaths = sources.map(source => path.relative(PROJECT_DIRECTORY, source));

  // Guards against a change of path format, under which the pattern would match nothing.
  if (!sourcePaths.includes('index.js'))
    throw new Error(`${sourceMapPath} does not list index.js.`);

  const forbiddenPaths = sourcePaths.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${forbiddenPaths.join(', ')}.`);
  }
}

export async function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<string> {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  await runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also pass unminified source to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await assertReleaseSources(sourceMapPath);

  await runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (await stat(bytecodePath)).size / 1e6;
  const summary = `The ${platform} release bundle is ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${summary}; the limit is ${MAX_BYTECODE_MEGABYTES} MB.`);
  }
  return `${summary}, with nothing from dev/ or test/`;
}
