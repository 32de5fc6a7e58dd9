import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { analytics } from './src/adapters/analytics';
import { appLifecycle } from './src/adapters/appLifecycle';
import { clock } from './src/adapters/clock';
import { coachAdapters } from './src/adapters/coachAdapters';
import { documentPicker } from './src/adapters/documentPicker';
import { fileHasher } from './src/adapters/fileHasher';
import { fileSystem } from './src/adapters/fileSystem';
import { photoLibrary } from './src/adapters/photoLibrary';
import { poseEstimator } from './src/adapters/poseEstimator';
import { shareSheet } from './src/adapters/shareSheet';
import { openSqlDatabase } from './src/adapters/sqlDatabase';
import { systemAppearance } from './src/adapters/systemAppearance';
import { videoDecoder } from './src/adapters/videoDecoder';
import { videoPicker } from './src/adapters/videoPicker';

/** @type {import('./src/dependencies').AppDependencies} */
const dependencies = {
  ...coachAdapters,
  analytics,
  appLifecycle,
  clock,
  documentPicker,
  fileHasher,
  fileSystem,
  keyValueStore: AsyncStorage,
  openDatabase: openSqlDatabase,
  photoLibrary,
  poseEstimator,
  shareSheet,
  systemAppearance,
  videoDecoder,
  videoPicker,
};

function Root() {
  return (
    <SafeAreaProvider>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
