import RNFS from 'react-native-fs';

import type { FileSystem } from '../platform/FileSystem';
import { toFileUri } from './fileUri';

/** iOS gives a failed append a generic message, and its cause, such as a full disk, in `userInfo`. */
function rethrowWithReason(error: Error & { userInfo?: { ExceptionReason?: string } }): never {
  const reason = error.userInfo?.ExceptionReason;
  throw reason ? new Error(reason) : error;
}

export const fileSystem: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  toUri: toFileUri,
  exists: path => RNFS.exists(path),
  getSize: async path => (await RNFS.stat(path)).size,
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  async listFileNames(directory) {
    const entries = await RNFS.readDir(directory);
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },
  // Android ignores the option: its manifest disables backup for the whole app.
  makeDirectory: (directory, options) =>
    RNFS.mkdir(directory, options && { NSURLIsExcludedFromBackupKey: options.excludeFromBackup }),
  move: (sourcePath, destinationPath) => RNFS.moveFile(sourcePath, destinationPath),
  async remove(path) {
    if (await RNFS.exists(path)) await RNFS.unlink(path);
  },
  // `fetch` decodes UTF-8 natively. RNFS.readFile decodes byte by byte in JavaScript, which takes
  // too much memory for a large export.
  async readText(path) {
    const response = await fetch(toFileUri(path));
    const text: string | null = await response.text();
    // iOS resolves with null for invalid UTF-8.
    if (text === null) throw new Error(`"${path}" is not UTF-8 text.`);
    return text;
  },
  readBase64: path => RNFS.readFile(path, 'base64'),
  writeBase64: (path, base64) => RNFS.writeFile(path, base64, 'base64'),
  appendText: (path, text) => RNFS.appendFile(path, text, 'utf8').catch(rethrowWithReason),
  async appendFile(sourcePath, destinationPath) {
    await RNFS.appendFile(destinationPath, await RNFS.readFile(sourcePath, 'base64'), 'base64');
  },
};
