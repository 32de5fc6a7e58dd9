import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppDependencies } from '../src/dependencies';
import { openBrowserDatabase } from './browserDatabase';
import { chooseFile, downloadFile } from './browserFileDialogs';
import type { BrowserFileSystem } from './browserFileSystem';
import { createCoachStandIns } from './coach/coachStandIns';
import { createFormStandIns } from './form/formStandIns';

export function createPreviewDependencies(fileSystem: BrowserFileSystem): AppDependencies {
  return {
    analytics: { track: async name => console.info(`Analytics event: ${name}`) },
    appLifecycle: {
      subscribe(listener) {
        const handleChange = (): void => listener(!document.hidden);
        document.addEventListener('visibilitychange', handleChange);
        return () => document.removeEventListener('visibilitychange', handleChange);
      },
    },
    clock: { now: () => new Date() },
    documentPicker: {
      async pickDocument() {
        const file = await chooseFile();
        if (!file) return null;
        const path = `${fileSystem.cacheDirectory}/${file.name}`;
        return {
          name: file.name,
          sizeBytes: file.size,
          copyToCache: () => fileSystem.writeBlob(path, file).then(() => path),
        };
      },
    },
    keyValueStore: AsyncStorage,
    openDatabase: openBrowserDatabase,
    shareSheet: {
      async shareFile(path) {
        downloadFile(URL.createObjectURL(fileSystem.readBlob(path)), path);
        return 'shared';
      },
    },
    systemAppearance: {
      setTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
    },
    ...createFormStandIns(fileSystem),
    ...createCoachStandIns(fileSystem),
  };
}
