import { createFakePoseEstimator } from './fakePoseEstimator';
import { createFakeVideoDecoder } from './fakeVideoDecoder';

export function createFormFakes(fileSystem) {
  return {
    poseEstimator: createFakePoseEstimator(),
    videoDecoder: createFakeVideoDecoder(fileSystem),
  };
}
