import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { zip: 'application/zip' },
}));

const sourceUri = 'content://downloads/7';

beforeEach(() => {
  jest.mocked(pick).mockResolvedValue([{ uri: sourceUri }] as never);
});

it('returns the percent-decoded path of the local copy', async () => {
  const localUri = 'file:///App%20Caches/selected.zip';
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

  expect(await nativeDocumentPicker.selectZipFile()).toBe('/App Caches/selected.zip');
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.selectZipFile()).toBeNull();
});

it('rejects on any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(nativeDocumentPicker.selectZipFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the copy resolves with an error status', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'ENOSPC' }]);

  await expect(nativeDocumentPicker.selectZipFile()).rejects.toThrow('ENOSPC');
});
