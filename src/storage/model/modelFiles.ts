import type { ModelSource } from '../../platform/CoachDependencies';
import type { FileSystem } from '../../platform/FileSystem';

type ModelPaths = {
  directory: string;
  /** Exists only after its size and digest have been verified. */
  modelPath: string;
  partialPath: string;
  /** Holds the body of the range in transit. */
  chunkDirectory: string;
};

/** The names include the digest, so that the bytes of another model are never resumed or loaded. */
export function getModelPaths(fileSystem: FileSystem, { sha256 }: ModelSource): ModelPaths {
  const directory = `${fileSystem.documentDirectory}/model`;
  return {
    directory,
    modelPath: `${directory}/${sha256}.gguf`,
    partialPath: `${directory}/${sha256}.partial`,
    chunkDirectory: `${directory}/chunks`,
  };
}

/** Creates the directories, and removes what an interrupted range or another model left in them. */
export async function prepareModelDirectory(
  fileSystem: FileSystem,
  source: ModelSource,
): Promise<void> {
  const { directory, chunkDirectory } = getModelPaths(fileSystem, source);
  await fileSystem.makeDirectory(directory, { excludeFromBackup: true });
  for (const name of await fileSystem.listFileNames(directory)) {
    if (!name.startsWith(source.sha256)) await fileSystem.remove(`${directory}/${name}`);
  }
  await fileSystem.remove(chunkDirectory);
  await fileSystem.makeDirectory(chunkDirectory);
}

/** Returns 0 for a file that does not exist. */
export async function getSizeOrZero(fileSystem: FileSystem, path: string): Promise<number> {
  return (await fileSystem.exists(path)) ? fileSystem.getSize(path) : 0;
}

export async function isModelInstalled(
  fileSystem: FileSystem,
  source: ModelSource,
): Promise<boolean> {
  const { modelPath } = getModelPaths(fileSystem, source);
  return (await getSizeOrZero(fileSystem, modelPath)) === source.sizeBytes;
}
