import type { AppDependencies } from '../../src/dependencies';
import { downloadFile } from '../browserFileDialogs';
import type { BrowserFileSystem } from '../browserFileSystem';
import { useFaults } from '../faults';
import { createBrowserPoseEstimator } from '../pose/browserPoseEstimator';
import { createBrowserVideoDecoder } from '../pose/browserVideoDecoder';
import { chooseClip } from './clipDialog';

export function createFormStandIns(
  fileSystem: BrowserFileSystem,
): Pick<AppDependencies, 'photoLibrary' | 'poseEstimator' | 'videoDecoder' | 'videoPicker'> {
  return {
    poseEstimator: createBrowserPoseEstimator(fileSystem.readBlob),
    videoDecoder: createBrowserVideoDecoder(fileSystem.readBlob, fileSystem.writeBlob),
    videoPicker: {
      async pickVideo() {
        const file = await chooseClip();
        if (!file) return null;
        const path = `${fileSystem.cacheDirectory}/picked-video.mp4`;
        await fileSystem.writeBlob(path, file);
        return path;
      },
    },
    photoLibrary: {
      requestPermission: async () =>
        useFaults.getState().isPermissionDenied ? 'denied' : 'granted',
      openSystemSettings: async () => void useFaults.setState({ isPermissionDenied: false }),
      saveImage: async path => downloadFile(URL.createObjectURL(fileSystem.readBlob(path)), path),
    },
  };
}
