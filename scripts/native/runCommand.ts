import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Resolves to the standard output. Rejects with the standard error on a non-zero exit code. */
export async function runCommand(executablePath: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: Infinity,
  });
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(scriptPath: string, args: string[]): Promise<string> {
  return runCommand(process.execPath, [
    path.join('node_modules/react-native', scriptPath),
    ...args,
  ]);
}
