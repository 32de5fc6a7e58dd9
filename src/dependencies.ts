import type { Analytics } from './platform/Analytics';
import type { AppLifecycle } from './platform/AppLifecycle';
import type { Clock } from './platform/Clock';
import type { CoachDependencies } from './platform/CoachDependencies';
import type { DocumentPicker } from './platform/DocumentPicker';
import type { FileHasher } from './platform/FileHasher';
import type { FileSystem } from './platform/FileSystem';
import type { KeyValueStore } from './platform/KeyValueStore';
import type { PhotoLibrary } from './platform/PhotoLibrary';
import type { PoseEstimator } from './platform/PoseEstimator';
import type { ShareSheet } from './platform/ShareSheet';
import type { SqlDatabase } from './platform/SqlDatabase';
import type { SystemAppearance } from './platform/SystemAppearance';
import type { VideoDecoder } from './platform/VideoDecoder';
import type { VideoPicker } from './platform/VideoPicker';

/** Everything that the app needs from outside. Each entry point builds one and passes it to `App`. */
export type AppDependencies = CoachDependencies & {
  analytics: Analytics;
  appLifecycle: AppLifecycle;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileHasher: FileHasher;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  openDatabase(): Promise<SqlDatabase>;
  photoLibrary: PhotoLibrary;
  poseEstimator: PoseEstimator;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  videoDecoder: VideoDecoder;
  videoPicker: VideoPicker;
};
