import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(request).mockResolvedValue('denied');
});

it.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'library', 'ios.permission.PHOTO_LIBRARY'],
  ['android', 'camera', 'android.permission.CAMERA'],
] as const)('on %s, requests the %s with %s', async (platform, source, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativePermissions.requestPermission(source);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

it('reports the Android photo library as granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await nativePermissions.requestPermission('library')).toBe('granted');
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('maps the status %s to %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await nativePermissions.checkPermission('library')).toBe(expected);
});

it('does not prompt when checking', async () => {
  await nativePermissions.checkPermission('camera');

  expect(request).not.toHaveBeenCalled();
});
