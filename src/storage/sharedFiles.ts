import type { FileSystem } from '../platform/FileSystem';

const getDirectory = (fileSystem: FileSystem): string => `${fileSystem.cacheDirectory}/shared`;

export function removeSharedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getDirectory(fileSystem));
}

/**
 * Returns the path for a file to pass to the share sheet. The receiving app reads it after the sheet
 * closes, so it stays until the next share or until records are deleted.
 */
export async function prepareSharedPath(fileSystem: FileSystem, fileName: string): Promise<string> {
  await removeSharedFiles(fileSystem);
  await fileSystem.makeDirectory(getDirectory(fileSystem));
  return `${getDirectory(fileSystem)}/${fileName}`;
}
