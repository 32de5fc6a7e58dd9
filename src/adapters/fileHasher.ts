import NativeVideoPose from '../../modules/video-pose/src/NativeVideoPose';
import type { FileHasher } from '../platform/FileHasher';

/** The `hash` function of react-native-fs reads the whole file into memory on iOS. */
export const fileHasher: FileHasher = {
  computeSha256: path => NativeVideoPose.computeSha256(path),
};
