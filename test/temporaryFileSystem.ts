import fs from 'node:fs';
import os from 'node:os';
import { join } from 'node:path';

const roots: string[] = [];

export function removeTemporaryDirectories() {
  for (const root of roots.splice(0)) fs.rmSync(root, { recursive: true, force: true });
}

/** A `FileSystem` on a new temporary directory. Writes beyond `freeBytes` fail as on a full disk. */
export function createTemporaryFileSystem() {
  const root = fs.mkdtempSync(join(os.tmpdir(), 'inningbook-'));
  roots.push(root);

  function writeBytes(path: string, bytes: Buffer, flag: 'w' | 'a') {
    if (bytes.length > fileSystem.freeBytes) throw new Error('ENOSPC: no space left on device');
    fs.writeFileSync(path, bytes, { flag });
  }

  const fileSystem = {
    documentDirectory: join(root, 'documents'),
    cacheDirectory: join(root, 'cache'),
    freeBytes: 32 * 1024 ** 3,
    directoriesExcludedFromBackup: [] as string[],
    toUri: path => `file://${path}`,
    exists: async path => fs.existsSync(path),
    getSize: async path => fs.statSync(path).size,
    getFreeBytes: async () => fileSystem.freeBytes,
    listFileNames: async directory =>
      fs
        .readdirSync(directory, { withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(entry => entry.name),
    async makeDirectory(directory, options?) {
      fs.mkdirSync(directory, { recursive: true });
      if (options?.excludeFromBackup) fileSystem.directoriesExcludedFromBackup.push(directory);
    },
    async move(sourcePath, destinationPath) {
      if (fs.existsSync(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
      fs.renameSync(sourcePath, destinationPath);
    },
    remove: async path => fs.rmSync(path, { recursive: true, force: true }),
    readText: async path => fs.readFileSync(path, 'utf8'),
    readBase64: async path => fs.readFileSync(path, 'base64'),
    writeBase64: async (path, base64) => writeBytes(path, Buffer.from(base64, 'base64'), 'w'),
    appendText: async (path, text) => writeBytes(path, Buffer.from(text), 'a'),
    appendFile: async (sourcePath, path) => writeBytes(path, fs.readFileSync(sourcePath), 'a'),
  };
  fs.mkdirSync(fileSystem.documentDirectory);
  fs.mkdirSync(fileSystem.cacheDirectory);
  return fileSystem;
}
