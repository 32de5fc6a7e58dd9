import type { PoseTrack } from '../../analysis/types';
import { compareOldestFirst } from '../../profiles/recordOrder';
import type { RecordIdentity } from '../recordIdentity';
import type { NotebookSnapshot } from '../sql/notebookRepository';
import { FORMAT_NAME, SCHEMA_VERSION, type Backup } from './backupFormat';

/** Each append crosses into native code, so small records are joined up to this many characters. */
const MIN_CHUNK_LENGTH = 256 * 1024;
const EMPTY_TRACK: PoseTrack = { poses: [], frameTimestampsMs: [] };

/** Passes the export's text to `appendText` in chunks, and holds one pose track at a time. */
export async function serializeBackup(
  header: Pick<Backup, 'exportedAt' | 'settings'>,
  { notebook, loadTrack }: NotebookSnapshot,
  appendText: (text: string) => Promise<void>,
): Promise<void> {
  const envelope = { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION, ...header };
  // The envelope's closing brace is written after the collections.
  let chunk = JSON.stringify(envelope).slice(0, -1);

  for (const [key, records] of Object.entries<RecordIdentity[]>(notebook)) {
    chunk += `,\n"${key}":[`;
    for (const [index, record] of [...records].sort(compareOldestFirst).entries()) {
      const track = key === 'formAnalyses' ? ((await loadTrack(record.id)) ?? EMPTY_TRACK) : null;
      chunk += `${index === 0 ? '' : ','}\n${JSON.stringify({ ...record, ...track })}`;
      if (chunk.length >= MIN_CHUNK_LENGTH) {
        await appendText(chunk);
        chunk = '';
      }
    }
    chunk += ']';
  }
  await appendText(`${chunk}}\n`);
}
