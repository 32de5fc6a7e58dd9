import fs from 'node:fs';
import { createFakePoseEstimator } from './fakePoseEstimator';
import { createFakeVideoDecoder } from './fakeVideoDecoder';

/** Each pick writes a new temporary file, as the phone's picker does. */
function createFakeVideoPicker(fileSystem) {
  let pickCount = 0;
  return {
    pickVideo: jest.fn(async () => {
      const path = `${fileSystem.cacheDirectory}/picked-${++pickCount}.mov`;
      fs.writeFileSync(path, 'video');
      return path;
    }),
  };
}

function createFakePhotoLibrary() {
  const photoLibrary = {
    permission: 'granted',
    savedImages: [] as Buffer[],
    requestPermission: jest.fn(async () => photoLibrary.permission),
    openSystemSettings: jest.fn(async () => {}),
    saveImage: jest.fn(async path => void photoLibrary.savedImages.push(fs.readFileSync(path))),
  };
  return photoLibrary;
}

export function createFormFakes(fileSystem) {
  return {
    photoLibrary: createFakePhotoLibrary(),
    poseEstimator: createFakePoseEstimator(),
    videoDecoder: createFakeVideoDecoder(fileSystem),
    videoPicker: createFakeVideoPicker(fileSystem),
  };
}
