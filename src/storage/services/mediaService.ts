import type { FileSystem } from '../../platform/FileSystem';
import { getMediaDirectory, getMediaPath, getOverlayFileName } from '../mediaDirectory';
import type { RecordIdentity } from '../recordIdentity';
import type { AnalysisRepository } from '../sql/analysisRepository';

/** A media file is kept while a row refers to it or its name is reserved, and is removed otherwise. */
export type MediaService = {
  getPath(fileName: string): string;
  /** Resolves with the URI of the file, or `null` if `fileName` is `null` or the file is missing. */
  findUri(fileName: string | null): Promise<string | null>;
  /** Returns a new name, reserved so that its file can be written before the row that refers to it. */
  reserveFileName(extension: string): string;
  /** Ends the reservation of `fileNames`, then removes the orphans. Never rejects. */
  releaseFileNames(fileNames: string[]): Promise<void>;
  /** Never rejects. */
  removeOrphans(): Promise<void>;
};

export function createMediaService(
  fileSystem: FileSystem,
  repository: AnalysisRepository,
  generateIdentity: () => RecordIdentity,
): MediaService {
  const reservedNames = new Set<string>();
  const getPath = (fileName: string): string => getMediaPath(fileSystem, fileName);

  async function listOrphanPaths(): Promise<string[]> {
    const directory = getMediaDirectory(fileSystem);
    if (!(await fileSystem.exists(directory))) return [];
    const fileNames = await fileSystem.listFileNames(directory);
    // The order matters: a listed file that is no longer reserved here has its row committed already.
    const reservedSnapshot = [...reservedNames];
    const usedNames = [...reservedSnapshot, ...(await repository.listMediaFileNames())];
    const retainedNames = new Set([...usedNames, ...usedNames.map(getOverlayFileName)]);
    return fileNames.filter(name => !retainedNames.has(name)).map(name => `${directory}/${name}`);
  }

  async function removeOrphans(): Promise<void> {
    try {
      for (const path of await listOrphanPaths()) await fileSystem.remove(path);
    } catch {
      // An orphan only takes space, and the next launch removes it.
    }
  }

  return {
    getPath,
    removeOrphans,
    async findUri(fileName) {
      if (fileName === null) return null;
      const path = getPath(fileName);
      return (await fileSystem.exists(path)) ? fileSystem.toUri(path) : null;
    },
    reserveFileName(extension) {
      const fileName = `${generateIdentity().id}.${extension}`;
      reservedNames.add(fileName);
      return fileName;
    },
    releaseFileNames(fileNames) {
      for (const fileName of fileNames) reservedNames.delete(fileName);
      return removeOrphans();
    },
  };
}
