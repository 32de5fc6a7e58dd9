import { del, entries, set } from 'idb-keyval';
import type { FileSystem } from '../src/platform/FileSystem';
import { useFaults } from './faults';

export type BrowserFileSystem = FileSystem & {
  readBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
};

const DOCUMENT_DIRECTORY = '/documents';
const FREE_BYTES = 32 * 1024 ** 3;

const isInside = (path: string, directory: string): boolean => path.startsWith(`${directory}/`);

/** Files are blobs keyed by path. Documents persist in IndexedDB; the cache lasts until a reload. */
export async function createBrowserFileSystem(): Promise<BrowserFileSystem> {
  const files = new Map(await entries<string, Blob>());
  const directories = new Set<string>();
  const objectUrls = new Map<string, string>();

  const listTree = (root: string): string[] =>
    [...files.keys()].filter(path => path === root || isInside(path, root));

  function readBlob(path: string): Blob {
    const blob = files.get(path);
    if (!blob) throw new Error(`ENOENT: no such file: ${path}`);
    return blob;
  }

  function revokeObjectUrl(path: string): void {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
  }

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    if (isInside(path, DOCUMENT_DIRECTORY)) await set(path, blob);
    files.set(path, blob);
    revokeObjectUrl(path);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (useFaults.getState().isStorageFull) throw new Error('ENOSPC: no space left on device');
    await storeBlob(path, blob);
  }

  async function remove(root: string): Promise<void> {
    directories.delete(root);
    for (const path of listTree(root)) {
      await del(path);
      files.delete(path);
      revokeObjectUrl(path);
    }
  }

  const append = (path: string, part: BlobPart): Promise<void> =>
    writeBlob(path, new Blob([files.get(path) ?? '', part]));

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: '/cache',
    readBlob,
    writeBlob,
    remove,
    toUri(path) {
      const url = objectUrls.get(path) ?? URL.createObjectURL(files.get(path) ?? new Blob());
      objectUrls.set(path, url);
      return url;
    },
    exists: async path => directories.has(path) || listTree(path).length > 0,
    getSize: async path => readBlob(path).size,
    getFreeBytes: async () => (useFaults.getState().isStorageFull ? 0 : FREE_BYTES),
    listFileNames: async directory =>
      listTree(directory)
        .map(path => path.slice(directory.length + 1))
        .filter(name => !name.includes('/')),
    makeDirectory: async directory => void directories.add(directory),
    async move(sourcePath, destinationPath) {
      await storeBlob(destinationPath, readBlob(sourcePath));
      await remove(sourcePath);
    },
    readText: async path => readBlob(path).text(),
    readBase64: async path => new Uint8Array(await readBlob(path).arrayBuffer()).toBase64(),
    writeBase64: (path, base64) => writeBlob(path, new Blob([Uint8Array.fromBase64(base64)])),
    appendText: append,
    appendFile: async (sourcePath, destinationPath) =>
      append(destinationPath, readBlob(sourcePath)),
  };
}
