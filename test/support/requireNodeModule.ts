const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);

/** Loads a WebAssembly or native package with Node's own loader, outside Jest's module registry. */
export function requireNodeModule<Module>(name: string): Module {
  return nodeRequire(name) as Module;
}
