import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { nativeArchiver } from './nativeArchiver';

jest.mock('react-native-fs', () => ({ exists: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue(subscription);
});

it('deletes an existing archive instead of appending to it', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(true);

  await nativeArchiver.createArchive('/cache/export', '/cache/export.zip');

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/export.zip');
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  jest.mocked(zip).mockImplementation(async (_source, filePath) => {
    jest.mocked(subscribe).mock.lastCall?.[0]({ progress: 0.5, filePath });
    return filePath;
  });

  await nativeArchiver.createArchive('/cache/export', '/cache/export.zip', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('removes the progress subscription after a failure', async () => {
  jest.mocked(zip).mockRejectedValue(new Error('ENOSPC'));

  await expect(nativeArchiver.createArchive('/export', '/export.zip')).rejects.toThrow('ENOSPC');

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('lists entries with their uncompressed size', async () => {
  jest
    .mocked(listContents)
    .mockResolvedValue([
      { path: 'data.json', size: 900, compressedSize: 200, isDirectory: false, isEncrypted: false },
    ]);

  expect(await nativeArchiver.listEntries('/export.zip')).toEqual([
    { path: 'data.json', byteCount: 900, isDirectory: false, isEncrypted: false },
  ]);
});

it('passes the entry allowlist and the abort signal to the extraction', async () => {
  const { signal } = new AbortController();

  await nativeArchiver.extractEntries('/export.zip', ['data.json'], '/restore', { signal });

  expect(unzip).toHaveBeenCalledWith('/export.zip', '/restore', { entries: ['data.json'], signal });
});

it.each([
  ['ios', '/restore/photos\\label.jpg'],
  ['android', '/restore/photos/label.jpg'],
])('locates an entry with a backslash where %s extracts it', (platform, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(nativeArchiver.getExtractedPath('/restore', 'photos\\label.jpg')).toBe(expectedPath);
});
