import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';

import { photoLibrary } from '../../src/adapters/photoLibrary';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => jest.mocked(request).mockReset());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  it.each(['pick', 'save'] as const)('requests library access to %s', async purpose => {
    await photoLibrary.requestPermission(purpose);
    expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.PHOTO_LIBRARY);
  });

  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ] as const)('maps the status %s to %s', async (status, expectedResult) => {
    jest.mocked(request).mockResolvedValue(status);
    expect(await photoLibrary.requestPermission('pick')).toBe(expectedResult);
  });
});

describe('on Android', () => {
  it.each([
    ['pick', 28],
    ['pick', 36],
    ['save', 29],
  ] as const)('grants %s without a prompt at API level %i', async (purpose, apiLevel) => {
    setAndroidApiLevel(apiLevel);
    expect(await photoLibrary.requestPermission(purpose)).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });

  it('requests storage access to save at API level 28', async () => {
    setAndroidApiLevel(28);
    await photoLibrary.requestPermission('save');
    expect(request).toHaveBeenCalledWith(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
  });
});
