import { DOWNLOAD_POLICY, MODEL_SOURCE } from '../../src/config';
import type { AppDependencies } from '../../src/dependencies';
import { getModelPaths } from '../../src/storage/model/modelFiles';
import type { BrowserFileSystem } from '../browserFileSystem';
import { useFaults } from '../faults';
import { useCoachFaults } from './coachFaults';
import { waitForDelay, waitWhileFaultIsSet } from './delay';

type SimulatedDownload = Pick<
  AppDependencies,
  'downloadPolicy' | 'fileHasher' | 'fileSystem' | 'modelSource' | 'rangeDownloader'
>;

const RANGE_BYTES = 32 * 1024 ** 2;
const RANGE_DELAY_MS = 200;
const HASH_DELAY_MS = 1500;

/** Uses no network. Each file in the model directory holds only its simulated size, as text. */
export function createSimulatedDownload(fileSystem: BrowserFileSystem): SimulatedDownload {
  const { directory } = getModelPaths(fileSystem, MODEL_SOURCE);
  const isSimulated = (path: string): boolean => path.startsWith(`${directory}/`);
  const readSize = async (path: string): Promise<number> =>
    (await fileSystem.exists(path)) ? Number(await fileSystem.readText(path)) : 0;
  const writeSize = (path: string, sizeBytes: number): Promise<void> =>
    fileSystem.writeBlob(path, new Blob([String(sizeBytes)]));

  return {
    modelSource: MODEL_SOURCE,
    downloadPolicy: { ...DOWNLOAD_POLICY, rangeBytes: RANGE_BYTES, maxRetryDelayMs: 2000 },
    fileSystem: {
      ...fileSystem,
      getSize: path => (isSimulated(path) ? readSize(path) : fileSystem.getSize(path)),
      async appendFile(sourcePath, destinationPath) {
        if (!isSimulated(destinationPath))
          return fileSystem.appendFile(sourcePath, destinationPath);
        const sizeBytes = (await readSize(destinationPath)) + (await readSize(sourcePath));
        await writeSize(destinationPath, sizeBytes);
      },
    },
    fileHasher: {
      async computeSha256() {
        await waitForDelay(HASH_DELAY_MS);
        return useCoachFaults.getState().isDownloadCorrupt ? '0'.repeat(64) : MODEL_SOURCE.sha256;
      },
    },
    rangeDownloader: {
      async downloadRange({ firstByte, lastByte, destinationPath, signal }) {
        await waitForDelay(RANGE_DELAY_MS);
        await waitWhileFaultIsSet('isDownloadStalled', signal);
        signal.throwIfAborted();
        if (useFaults.getState().isOffline) throw new Error('The network is unreachable.');
        if (useCoachFaults.getState().isServerFailing) return 500;
        await writeSize(destinationPath, lastByte - firstByte + 1);
        return 206;
      },
    },
  };
}
