import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { listNativeDependencies } from './listNativeDependencies';
import { PLATFORMS } from './platforms';
import { runReactNativeScript } from './runCommand';

export async function checkCodegen(outputDirectory: string): Promise<string> {
  const specNames = listNativeDependencies().flatMap(
    ({ codegenConfig }) => codegenConfig?.name ?? [],
  );

  for (const platform of PLATFORMS) {
    const platformDirectory = path.join(outputDirectory, platform);
    await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${platformDirectory}`,
    ]);

    // A module spec generates a header with its name, and a component spec a directory.
    const generatedPaths = await readdir(platformDirectory, { recursive: true });
    const generatedNames = new Set(generatedPaths.map(entry => path.basename(entry, '.h')));
    const missingNames = specNames.filter(name => !generatedNames.has(name));
    if (missingNames.length > 0) {
      throw new Error(`Codegen produced no ${platform} output for: ${missingNames.join(', ')}.`);
    }
  }
  return `Codegen produced ${specNames.length} specs for both platforms`;
}
