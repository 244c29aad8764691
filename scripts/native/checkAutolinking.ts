import { listNativeDependencies } from './listNativeDependencies';
import { PLATFORMS, type Platform } from './platforms';
import { runReactNativeScript } from './runCommand';

interface CliConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

export async function checkAutolinking(): Promise<string> {
  const config = JSON.parse(await runReactNativeScript('cli.js', ['config'])) as CliConfig;
  const names = listNativeDependencies().map(({ name }) => name);

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) throw new Error(`Autolinking found no ${platform} project.`);

    const unlinkedNames = names.filter(name => !config.dependencies[name]?.platforms[platform]);
    if (unlinkedNames.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`);
    }
  }
  return `${names.length} native dependencies are autolinked on both platforms`;
}
