import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../DocumentPicker';
import { toFilePath } from './fileUri';

/** Android filters by the provider's MIME type, which varies for a zip from Windows or a download. */
const ANDROID_ZIP_TYPES = [types.zip, 'application/x-zip-compressed', 'application/octet-stream'];

async function selectZipUri(): Promise<string | null> {
  try {
    const [file] = await pick({
      type: Platform.OS === 'android' ? ANDROID_ZIP_TYPES : [types.zip],
    });
    return file.uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async selectZipFile() {
    const uri = await selectZipUri();
    if (uri === null) return null;

    // Each copy gets its own directory. A fixed name keeps the user's file name out of the path.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'selected.zip' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    return toFilePath(copy.localUri);
  },
};
