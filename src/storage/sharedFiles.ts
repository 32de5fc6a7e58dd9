import type { FileSystem } from '../platform/FileSystem';

/** On Android, the receiving app reads a shared file after the share sheet has closed. */
const EXPORT_RETENTION_MS = 10 * 60_000;

const getDirectory = (fileSystem: FileSystem): string => `${fileSystem.cacheDirectory}/shared`;

/** Returns an unused path for a file to pass to the share sheet. */
export async function prepareSharedPath(fileSystem: FileSystem, fileName: string): Promise<string> {
  const path = `${getDirectory(fileSystem)}/${fileName}`;
  await fileSystem.makeDirectory(getDirectory(fileSystem));
  await fileSystem.remove(path);
  return path;
}

/** Keeps the exports while the last one can still be in transit: it may be the user's only backup. */
export async function removeSharedFiles(
  fileSystem: FileSystem,
  lastExportedAt: string | null,
  now: Date,
): Promise<void> {
  const directory = getDirectory(fileSystem);
  if (!(await fileSystem.exists(directory))) return;
  const isExportRecent =
    lastExportedAt !== null && now.getTime() - Date.parse(lastExportedAt) < EXPORT_RETENTION_MS;
  for (const name of await fileSystem.listFileNames(directory)) {
    if (!(isExportRecent && name.endsWith('.json')))
      await fileSystem.remove(`${directory}/${name}`);
  }
}
