import type { SqlExecutor } from '../../platform/SqlDatabase';
import { DEFAULT_SETTINGS, type Settings } from '../../settings/types';

export async function selectSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.execute('SELECT name, value FROM settings');
  const entries = rows.map(row => [row.name, JSON.parse(String(row.value))]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export async function upsertSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await executor.execute('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
