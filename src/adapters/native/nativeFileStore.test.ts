import { nativeFileStore } from './nativeFileStore';

const mockFiles = new Map<string, string>();

// Follows iOS, the stricter platform: no overwriting, and a missing path is an error.
jest.mock('react-native-fs', () => {
  const readFile = async (path: string) => {
    if (!mockFiles.has(path)) throw new Error(`ENOENT: ${path}`);
    return mockFiles.get(path) as string;
  };
  const unlink = async (path: string) => {
    await readFile(path);
    mockFiles.delete(path);
  };
  const copyFile = async (sourcePath: string, destinationPath: string) => {
    const content = await readFile(sourcePath);
    if (mockFiles.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    mockFiles.set(destinationPath, content);
  };
  return {
    unlink,
    copyFile,
    moveFile: (sourcePath: string, destinationPath: string) =>
      copyFile(sourcePath, destinationPath).then(() => unlink(sourcePath)),
    exists: async (path: string) => mockFiles.has(path),
    readDir: async () => [
      { name: 'label.jpg', size: 700, isFile: () => true },
      { name: 'nested', size: 64, isFile: () => false },
    ],
    getFSInfo: async () => ({ totalSpace: 900, freeSpace: 300 }),
  };
});

beforeEach(() => mockFiles.clear());

describe.each(['copyFile', 'moveFile'] as const)('%s', method => {
  it('replaces an existing destination', async () => {
    mockFiles.set('/source', 'new').set('/destination', 'old');

    await nativeFileStore[method]('/source', '/destination');

    expect(mockFiles.get('/destination')).toBe('new');
  });

  it('keeps the destination when the source is missing', async () => {
    mockFiles.set('/destination', 'old');

    await expect(nativeFileStore[method]('/source', '/destination')).rejects.toThrow('ENOENT');

    expect(mockFiles.get('/destination')).toBe('old');
  });
});

it('resolves when deleting a missing path', async () => {
  await expect(nativeFileStore.deletePath('/missing')).resolves.toBeUndefined();
});

it('lists a missing directory as empty', async () => {
  expect(await nativeFileStore.listDirectory('/missing')).toEqual([]);
});

it('reports the sizes of files and omits directories', async () => {
  mockFiles.set('/photos', '');

  expect(await nativeFileStore.getFileSizes('/photos')).toEqual(new Map([['label.jpg', 700]]));
});

it('reports no sizes for a missing directory', async () => {
  expect(await nativeFileStore.getFileSizes('/missing')).toEqual(new Map());
});

it('reports the free byte count', async () => {
  expect(await nativeFileStore.getFreeByteCount()).toBe(300);
});
