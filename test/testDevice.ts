import fs from 'node:fs';
import { savePreferences } from '../src/storage/preferenceStorage';
import { NO_RECORDS } from '../src/storage/repository';
import { createSqlRepositories } from '../src/storage/sql/createSqlRepositories';
import { createAppStore } from '../src/store/createAppStore';
import { buildProfile } from './builders';
import { createCoachFakes } from './coachFakes';
import { createFormFakes } from './formFakes';
import { createTemporaryFileSystem } from './temporaryFileSystem';
import { createTestDatabase } from './testDatabase';

/** Sunday 27 September 2026, in local time. */
const DEFAULT_TIME = '2026-09-27T10:00:00';

function createFakeClock(localTime: string) {
  let now = new Date(localTime);
  return { now: () => now, setTime: (time: string) => (now = new Date(time)) };
}

function createFakeLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground: boolean) => listeners.forEach(listener => listener(isForeground)),
  };
}

function createFakeKeyValueStore() {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
  };
}

function createFakeShareSheet() {
  const shareSheet = {
    result: 'shared',
    sharedFiles: [] as { path: string; mimeType: string; bytes: Buffer }[],
    async shareFile(path, mimeType) {
      shareSheet.sharedFiles.push({ path, mimeType, bytes: fs.readFileSync(path) });
      return shareSheet.result;
    },
  };
  return shareSheet;
}

/** A fresh install: the `AppDependencies` as fakes, with their controls, plus direct access to the data. */
export async function createEmptyDevice(localTime = DEFAULT_TIME) {
  const database = await createTestDatabase();
  const fileSystem = createTemporaryFileSystem();
  return {
    database,
    repositories: createSqlRepositories(database.open),
    analytics: { track: jest.fn(async () => {}) },
    appLifecycle: createFakeLifecycle(),
    clock: createFakeClock(localTime),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    fileSystem,
    keyValueStore: createFakeKeyValueStore(),
    openDatabase: database.open,
    shareSheet: createFakeShareSheet(),
    systemAppearance: { setTheme: jest.fn() },
    ...createFormFakes(fileSystem),
    ...createCoachFakes(fileSystem),
  };
}

/** A device past onboarding. `records` are collections of a `Notebook`; the first profile is active. */
export async function createDevice({
  localTime = DEFAULT_TIME,
  profiles = [buildProfile()],
  tracks = new Map(),
  settings = {},
  preferences = {},
  ...records
} = {}) {
  const device = await createEmptyDevice(localTime);
  const notebook = { ...NO_RECORDS, profiles, ...records };
  await device.repositories.notebook.replaceAll(notebook, tracks, settings);
  await savePreferences(device.keyValueStore, {
    onboardingDone: true,
    activeProfileId: profiles[0]?.id ?? null,
    ...preferences,
  });
  return device;
}

/** Launches the store without the screens. */
export async function launchStore(device) {
  const store = createAppStore(device);
  await store.getState().launch();
  return store;
}

/** Reads the stored records of every profile. */
export function loadNotebook({ repositories }) {
  return repositories.notebook.readSnapshot(async ({ notebook }) => notebook);
}
