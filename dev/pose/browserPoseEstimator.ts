import type { PoseEstimator, PoseFrame } from '../../src/platform/PoseEstimator';
import type { PoseWorkerMessage, PoseWorkerRequest } from './poseWorker';

/** Runs the pose model in a new worker for each run. Terminating it cancels and frees everything. */
export function createBrowserPoseEstimator(readFile: (path: string) => Blob): PoseEstimator {
  return {
    async run(segment, onProgress, signal) {
      signal.throwIfAborted();
      const request: PoseWorkerRequest = { file: readFile(segment.path), segment };
      const worker = new Worker(new URL('./poseWorker.ts', import.meta.url), { type: 'module' });
      const listeners = new AbortController();
      try {
        return await new Promise<PoseFrame[]>((resolve, reject) => {
          signal.addEventListener('abort', () => reject(signal.reason), {
            signal: listeners.signal,
          });
          worker.onerror = event => reject(new Error(`The pose worker failed: ${event.message}`));
          worker.onmessage = ({ data }: MessageEvent<PoseWorkerMessage>) => {
            if (data.type === 'progress') onProgress(data.fraction);
            else if (data.type === 'result') resolve(data.poses);
            else reject(new Error(data.message));
          };
          worker.postMessage(request);
        });
      } finally {
        listeners.abort();
        worker.terminate();
      }
    },
  };
}
