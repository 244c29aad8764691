import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './runCommand';

const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/store-billing');

async function readNestedFile(directory: string, fileName: string): Promise<string> {
  const entries = await readdir(directory, { recursive: true });
  const relativePath = entries.find(entry => path.basename(entry) === fileName);
  if (!relativePath) throw new Error(`${directory} contains no ${fileName}.`);
  return readFile(path.join(directory, relativePath), 'utf8');
}

/** Returns each instance method's declaration without whitespace, except the base class's. */
function listObjectiveCMethods(source: string): string[] {
  const sourceWithoutInterfaces = source.replace(/@interface.*?@end/gs, '');
  return [...sourceWithoutInterfaces.matchAll(/^- \([^;{]+/gm)].map(([declaration]) =>
    declaration.replace(/\s/g, ''),
  );
}

/** Returns `name/parameterCount` for each abstract Java method or Kotlin override. */
function listJvmMethods(source: string): string[] {
  return [...source.matchAll(/(?:abstract void|override fun) (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters = '']) =>
      `${name}/${parameters.split(',').filter(parameter => parameter.trim()).length}`,
  );
}

const IMPLEMENTATIONS = [
  {
    specName: 'StoreBillingSpec.h',
    sourceName: 'RCTStoreBilling.mm',
    listMethods: listObjectiveCMethods,
  },
  {
    specName: 'NativeStoreBillingSpec.java',
    sourceName: 'StoreBillingModule.kt',
    listMethods: listJvmMethods,
  },
];

/** Compares the store module's method declarations with the generated ones, as text. */
export async function checkStoreBilling(codegenDirectory: string): Promise<string> {
  for (const { specName, sourceName, listMethods } of IMPLEMENTATIONS) {
    const expectedMethods = listMethods(await readNestedFile(codegenDirectory, specName));
    if (expectedMethods.length === 0) throw new Error(`${specName} declares no methods.`);

    const declaredMethods = listMethods(await readNestedFile(MODULE_DIRECTORY, sourceName));
    const missingMethods = expectedMethods.filter(method => !declaredMethods.includes(method));
    if (missingMethods.length > 0) {
      throw new Error(`${sourceName} lacks methods of ${specName}: ${missingMethods.join(', ')}.`);
    }
  }
  return 'store-billing declares every generated method on both platforms';
}
