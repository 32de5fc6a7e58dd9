import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createFakeCoachModel } from '../dev/coach/fakeCoachModel';
import { getModelPaths } from '../src/storage/model/modelFiles';

export const RANGE_BYTES = 1000;
/** Four full ranges and a short one. The period of 251 makes a misplaced range change the digest. */
export const MODEL_BYTES = Buffer.from(Array.from({ length: 4500 }, (_, index) => index % 251));

const computeDigest = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** Serves `MODEL_BYTES` from memory. */
function createFakeRangeDownloader() {
  const downloader = {
    isOffline: false,
    statusCode: 206,
    /** Ranges that start at this byte or later stay pending until they are aborted. */
    stallFromByte: Infinity,
    downloadRange: jest.fn(async ({ firstByte, lastByte, destinationPath, signal }) => {
      if (downloader.isOffline) throw new Error('The network is unreachable.');
      if (firstByte >= downloader.stallFromByte) {
        await new Promise((_, reject) => signal.addEventListener('abort', reject));
      }
      fs.writeFileSync(destinationPath, MODEL_BYTES.subarray(firstByte, lastByte + 1));
      return downloader.statusCode;
    }),
  };
  return downloader;
}

function createControlledCoachModel() {
  let resumeStream = () => {};
  const model = createFakeCoachModel({
    async beforeLoad(modelPath) {
      if (controlledModel.isMemoryLow || !fs.existsSync(modelPath)) {
        throw new Error('Failed to load model');
      }
    },
    async beforeToken(index, signal) {
      if (index === controlledModel.failAtToken) throw new Error('Failed to decode');
      if (index !== controlledModel.pauseAtToken) return;
      await new Promise<void>(resolve => {
        resumeStream = resolve;
        signal.addEventListener('abort', () => resolve());
      });
    },
  });
  const controlledModel = {
    ...model,
    load: jest.fn(model.load),
    stream: jest.fn(model.stream),
    isMemoryLow: false,
    failAtToken: null as number | null,
    pauseAtToken: null as number | null,
    resume: () => resumeStream(),
    getLastPrompt: () => controlledModel.stream.mock.lastCall[0],
  };
  return controlledModel;
}

export function createCoachFakes(fileSystem) {
  return {
    fileSystem,
    coachModel: createControlledCoachModel(),
    rangeDownloader: createFakeRangeDownloader(),
    fileHasher: { computeSha256: async path => computeDigest(fs.readFileSync(path)) },
    modelSource: {
      url: 'https://model.invalid/gemma.gguf',
      sizeBytes: MODEL_BYTES.length,
      sha256: computeDigest(MODEL_BYTES),
    },
    downloadPolicy: {
      rangeBytes: RANGE_BYTES,
      rangeTimeoutMs: 60_000,
      firstRetryDelayMs: 5,
      maxRetryDelayMs: 20,
    },
  };
}

export const getDeviceModelPaths = device => getModelPaths(device.fileSystem, device.modelSource);

/** Writes the model file, so that the next launch finds the coach ready. Returns `device`. */
export function installModel(device) {
  const { directory, modelPath } = getDeviceModelPaths(device);
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(modelPath, MODEL_BYTES);
  return device;
}
