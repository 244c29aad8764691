import { Platform } from 'react-native';
import RNFS, { type ReadDirItem } from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker, PickerResult } from '../PhotoPicker';
import { toFilePath } from './fileUri';

const ANDROID_FILE_NAME_PATTERN = /^rn_image_picker_lib_temp_/;
const IOS_FILE_NAME_PATTERN = /^[0-9A-F-]{36}\.\w+$/;

let isPickerOpen = false;

/** The library stores one callback, so a second launch would leave the first promise pending. */
async function launchExclusively(
  launch: () => Promise<ImagePickerResponse>,
): Promise<ImagePickerResponse> {
  if (isPickerOpen) return { didCancel: true };
  isPickerOpen = true;
  try {
    return await launch();
  } finally {
    isPickerOpen = false;
  }
}

async function toPickerResult(response: ImagePickerResponse, limit: number): Promise<PickerResult> {
  const { didCancel, errorCode, errorMessage = 'no message', assets = [] } = response;
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (errorCode)
    throw new Error(`The image picker failed with code "${errorCode}": ${errorMessage}`);

  const paths = assets.flatMap(({ uri }) => (uri ? toFilePath(uri) : []));
  if (paths.length === 0) throw new Error('The image picker returned no asset with a URI.');

  // Android's fallback document picker ignores `selectionLimit`.
  await Promise.allSettled(paths.slice(limit).map(path => RNFS.unlink(path)));
  return { status: 'selected', paths: paths.slice(0, limit) };
}

async function listTemporaryFiles(): Promise<ReadDirItem[]> {
  const pattern = Platform.OS === 'android' ? ANDROID_FILE_NAME_PATTERN : IOS_FILE_NAME_PATTERN;
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  return entries.filter(entry => pattern.test(entry.name));
}

function getModificationTime(file: ReadDirItem): number {
  return file.mtime?.getTime() ?? 0;
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const response = await launchExclusively(() =>
      launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
    );
    return toPickerResult(response, 1);
  },

  async selectPhotos(limit) {
    // The library treats a `selectionLimit` of 0 as unlimited.
    if (limit < 1) throw new RangeError(`limit must be at least 1, received ${limit}.`);
    const response = await launchExclusively(() =>
      launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }),
    );
    return toPickerResult(response, limit);
  },

  async findInterruptedPhoto(since) {
    // Android creates the capture file empty, before the camera opens.
    const [newestFile] = (await listTemporaryFiles())
      .filter(file => file.size > 0 && getModificationTime(file) >= since.getTime())
      .sort((first, second) => getModificationTime(second) - getModificationTime(first));
    return newestFile?.path ?? null;
  },

  async deleteTemporaryFiles() {
    // An open picker is writing to one of these files.
    if (isPickerOpen) return;
    const files = await listTemporaryFiles();
    await Promise.all(files.map(file => RNFS.unlink(file.path)));
  },
};
