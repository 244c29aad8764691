import Share, { type ShareOptions } from 'react-native-share';
import type { ShareRequest, ShareSheet } from '../ShareSheet';
import { toFileUri } from './fileUri';

function getFileOptions({ paths, mimeType }: ShareRequest): ShareOptions {
  const urls = paths.map(toFileUri);
  if (urls.length === 0) return {};
  // On Android, `urls` selects ACTION_SEND_MULTIPLE, which fewer apps accept.
  return urls.length === 1 ? { url: urls[0], type: mimeType } : { urls, type: mimeType };
}

export const nativeShareSheet: ShareSheet = {
  async shareFiles(request) {
    const { paths, subject, message } = request;
    // With nothing to share, the iOS promise never settles.
    if (paths.length === 0 && !message) throw new Error('shareFiles needs paths or a message.');

    const { success } = await Share.open({
      ...getFileOptions(request),
      subject,
      message,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
