import { Platform } from 'react-native';
import RNFS, { type ReadDirItem } from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PREFIX = 'rn_image_picker_lib_temp_';

function buildResponse(...names: string[]) {
  return { assets: names.map(name => ({ uri: `file:///tmp/${name}` })) };
}

function buildFile(name: string, modificationTime = 0, size = 100) {
  return { name, path: `/tmp/${name}`, mtime: new Date(modificationTime), size } as ReadDirItem;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue(buildResponse('my%20photo.jpg'));
  jest.mocked(launchImageLibrary).mockResolvedValue(buildResponse('1.jpg', '2.jpg', '3.jpg'));
});

describe('takePhoto', () => {
  it('returns a percent-decoded path', async () => {
    expect(await nativePhotoPicker.takePhoto()).toEqual({
      status: 'selected',
      paths: ['/tmp/my photo.jpg'],
    });
  });

  it('reports a cancellation', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a device without a camera', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'unavailable' });
  });

  it.each(['permission', 'others'] as const)('rejects on the error code %s', async errorCode => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode });

    await expect(nativePhotoPicker.takePhoto()).rejects.toThrow(`code "${errorCode}"`);
  });

  it('rejects a response without a URI', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{}] });

    await expect(nativePhotoPicker.takePhoto()).rejects.toThrow('no asset with a URI');
  });

  it('cancels a launch while another picker is open', async () => {
    const results = await Promise.all([
      nativePhotoPicker.selectPhotos(3),
      nativePhotoPicker.takePhoto(),
    ]);

    expect(results.map(result => result.status)).toEqual(['selected', 'cancelled']);
  });

  it('launches again after a failed launch', async () => {
    jest.mocked(launchCamera).mockRejectedValueOnce(new Error('Activity error'));
    await nativePhotoPicker.takePhoto().catch(() => undefined);

    expect(await nativePhotoPicker.takePhoto()).toMatchObject({ status: 'selected' });
  });
});

describe('selectPhotos', () => {
  it('passes the limit, and no option that prompts for a permission', async () => {
    await nativePhotoPicker.selectPhotos(4);

    expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 4 });
  });

  it('truncates a selection that exceeds the limit', async () => {
    expect(await nativePhotoPicker.selectPhotos(2)).toEqual({
      status: 'selected',
      paths: ['/tmp/1.jpg', '/tmp/2.jpg'],
    });
  });

  it('deletes the files beyond the limit', async () => {
    await nativePhotoPicker.selectPhotos(2);

    expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([['/tmp/3.jpg']]);
  });

  it('rejects a limit of 0, which the library treats as unlimited', async () => {
    await expect(nativePhotoPicker.selectPhotos(0)).rejects.toThrow('limit must be at least 1');
  });
});

describe('findInterruptedPhoto', () => {
  const since = new Date(1000);

  it('returns the newest capture', async () => {
    jest
      .mocked(RNFS.readDir)
      .mockResolvedValue([buildFile(`${PREFIX}1.jpg`, 1000), buildFile(`${PREFIX}2.jpg`, 2000)]);

    expect(await nativePhotoPicker.findInterruptedPhoto(since)).toBe(`/tmp/${PREFIX}2.jpg`);
  });

  it.each([
    ['an empty capture file', buildFile(`${PREFIX}1.jpg`, 2000, 0)],
    ['an earlier capture', buildFile(`${PREFIX}1.jpg`, 999)],
    ['a file of another library', buildFile('export.zip', 2000)],
  ])('ignores %s', async (_description, file) => {
    jest.mocked(RNFS.readDir).mockResolvedValue([file]);

    expect(await nativePhotoPicker.findInterruptedPhoto(since)).toBeNull();
  });
});

describe('deleteTemporaryFiles', () => {
  const uuid = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

  it.each([
    ['android', `${PREFIX}${uuid}.jpg`, `${uuid}.JPEG`],
    ['ios', `${uuid}.jpg`, 'CFNetworkDownload_1.tmp'],
  ] as const)('deletes only picker files on %s', async (platform, pickerName, otherName) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(RNFS.readDir).mockResolvedValue([buildFile(pickerName), buildFile(otherName)]);

    await nativePhotoPicker.deleteTemporaryFiles();

    expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([[`/tmp/${pickerName}`]]);
  });

  it('keeps the capture file of an open camera', async () => {
    jest.mocked(RNFS.readDir).mockResolvedValue([buildFile(`${PREFIX}1.jpg`)]);

    await Promise.all([nativePhotoPicker.takePhoto(), nativePhotoPicker.deleteTemporaryFiles()]);

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });
});
