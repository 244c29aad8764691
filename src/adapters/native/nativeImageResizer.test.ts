import Resizer from '@bam.tech/react-native-image-resizer';
import type { ResizeOptions } from '../ImageResizer';
import { nativeImageResizer } from './nativeImageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const createResizedImage = jest.mocked(Resizer.createResizedImage);
const resizeOptions: ResizeOptions = { maxEdgeLength: 2048, quality: 0.8, rotationDegrees: 0 };

async function getLibraryArguments(overrides: Partial<ResizeOptions> = {}) {
  await nativeImageResizer.resizeImage('/tmp/photo.heic', { ...resizeOptions, ...overrides });
  const [uri, width, height, format, quality, rotation, outputPath, keepMeta, options] =
    createResizedImage.mock.lastCall ?? [];
  return { uri, width, height, format, quality, rotation, outputPath, keepMeta, ...options };
}

beforeEach(() => {
  createResizedImage.mockResolvedValue({
    path: '/cache/1.JPEG',
    uri: 'file:///cache/1.JPEG',
    name: '1.JPEG',
    size: 9000,
    width: 1536,
    height: 2048,
  });
});

it('passes the source as a file URI', async () => {
  expect(await getLibraryArguments()).toMatchObject({ uri: 'file:///tmp/photo.heic' });
});

it('converts quality 0.8 to 80', async () => {
  expect(await getLibraryArguments()).toMatchObject({ quality: 80 });
});

it('limits the longer edge without enlarging the image', async () => {
  expect(await getLibraryArguments()).toMatchObject({
    width: 2048,
    height: 2048,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

it('discards metadata', async () => {
  expect(await getLibraryArguments()).toMatchObject({ keepMeta: false });
});

it('writes a JPEG to the cache directory', async () => {
  expect(await getLibraryArguments()).toMatchObject({ format: 'JPEG', outputPath: null });
});

it('passes the rotation', async () => {
  expect(await getLibraryArguments({ rotationDegrees: 90 })).toMatchObject({ rotation: 90 });
});

it('returns the path and dimensions of the result', async () => {
  const image = await nativeImageResizer.resizeImage('/tmp/photo.heic', resizeOptions);

  expect(image).toEqual({ path: '/cache/1.JPEG', width: 1536, height: 2048 });
});
