import Share from 'react-native-share';
import { nativeShareSheet } from './nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const mimeType = 'image/jpeg';

beforeEach(() => {
  jest.mocked(Share.open).mockReset().mockResolvedValue({ success: true, message: '' });
});

it('shares one file through url', async () => {
  await nativeShareSheet.shareFiles({ paths: ['/cache/my receipt.jpg'], mimeType });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/my%20receipt.jpg',
    type: mimeType,
    failOnCancel: false,
  });
});

it('shares several files through urls', async () => {
  await nativeShareSheet.shareFiles({ paths: ['/cache/1.jpg', '/cache/2.jpg'], mimeType });

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/1.jpg', 'file:///cache/2.jpg'],
    type: mimeType,
    failOnCancel: false,
  });
});

it('shares a message without a file type', async () => {
  await nativeShareSheet.shareFiles({ paths: [], mimeType, subject: 'Claim', message: 'Model 7' });

  expect(Share.open).toHaveBeenCalledWith({
    subject: 'Claim',
    message: 'Model 7',
    failOnCancel: false,
  });
});

it.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('maps success %s to %s', async (success, expected) => {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

  expect(await nativeShareSheet.shareFiles({ paths: ['/cache/1.jpg'], mimeType })).toBe(expected);
});

it('rejects an empty request, which would never settle on iOS', async () => {
  await expect(nativeShareSheet.shareFiles({ paths: [], mimeType })).rejects.toThrow(
    'paths or a message',
  );
});
