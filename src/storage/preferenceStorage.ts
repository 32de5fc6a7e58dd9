import type { KeyValueStore } from '../platform/KeyValueStore';
import { DEFAULT_PREFERENCES, type Preferences } from '../settings/types';

const KEY_PREFIX = 'preferences.';

export async function loadPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const entries = await Promise.all(
    Object.entries(DEFAULT_PREFERENCES).map(async ([name, defaultValue]) => {
      const json = await keyValueStore.getItem(KEY_PREFIX + name);
      return [name, json === null ? defaultValue : JSON.parse(json)];
    }),
  );
  return Object.fromEntries(entries);
}

export async function savePreferences(
  keyValueStore: KeyValueStore,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await keyValueStore.setItem(KEY_PREFIX + name, JSON.stringify(value));
  }
}
