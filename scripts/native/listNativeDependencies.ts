import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY } from './runCommand';

export interface NativeDependency {
  name: string;
  codegenConfig?: { name: string };
}

/** Returns the manifests of the libraries that contain a podspec or an Android project. */
export function listNativeDependencies(): NativeDependency[] {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .map(name => path.join(PROJECT_DIRECTORY, 'node_modules', name))
    .filter(directory =>
      readdirSync(directory).some(entry => entry === 'android' || entry.endsWith('.podspec')),
    )
    .map(directory => readFileSync(path.join(directory, 'package.json'), 'utf8'))
    .map(json => JSON.parse(json) as NativeDependency);
}
