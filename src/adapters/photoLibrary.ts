import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, type Permission } from 'react-native-permissions';

import type { PhotoLibrary } from '../platform/PhotoLibrary';
import { toFileUri } from './fileUri';

const SCOPED_STORAGE_API_LEVEL = 29;

function getRequiredPermission(purpose: 'pick' | 'save'): Permission | null {
  // Add-only access is not enough to save on iOS: camera-roll reads the new asset back.
  if (Platform.OS !== 'android') return PERMISSIONS.IOS.PHOTO_LIBRARY;
  return purpose === 'save' && Platform.Version < SCOPED_STORAGE_API_LEVEL
    ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
    : null;
}

export const photoLibrary: PhotoLibrary = {
  async requestPermission(purpose) {
    const permission = getRequiredPermission(purpose);
    if (permission === null) return 'granted';
    const status = await request(permission);
    return status === 'granted' || status === 'limited' ? 'granted' : 'denied';
  },
  openSystemSettings: () => openSettings('application'),
  async saveImage(path) {
    await CameraRoll.saveAsset(toFileUri(path), { type: 'photo' });
  },
};
