import fs from 'node:fs';
import RNFS from 'react-native-fs';
import { rangeDownloader } from '../../src/adapters/rangeDownloader';
import { getDeviceModelPaths, MODEL_BYTES } from '../../test/coachFakes';
import { startModelServer, writeRangeHeaders } from '../../test/modelServer';
import { createNativeDownloadMock } from '../../test/nativeDownloadMock';
import { runModelDownload, waitForDownloadEnd, waitForState } from '../../test/storeState';
import { createDevice, launchStore } from '../../test/testDevice';

jest.mock('react-native-fs', () => ({}));

const ALL_RANGES = ['0-999', '1000-1999', '2000-2999', '3000-3999', '4000-4499'].map(
  range => `bytes=${range}`,
);

const respondWithStatus = statusCode => (_request, response) =>
  response.writeHead(statusCode).end('Refused');

function stallMidRange(request, response) {
  response.write(writeRangeHeaders(request, response).subarray(0, 400));
}

function cutMidRange(request, response) {
  response.write(writeRangeHeaders(request, response).subarray(0, 400), () => response.destroy());
}

describe.each(['android', 'ios'])('on %s', platform => {
  let server;
  let device;
  let store;

  beforeEach(async () => {
    Object.assign(RNFS, createNativeDownloadMock(platform));
    server = await startModelServer();
    device = { ...(await createDevice()), rangeDownloader };
    device.modelSource.url = server.url;
    store = await launchStore(device);
  });

  afterEach(() => server.close());

  function expectInstalledModel({ settings }) {
    expect(settings).toMatchObject({ modelState: 'ready', modelBytesDone: MODEL_BYTES.length });
    expect(fs.readFileSync(getDeviceModelPaths(device).modelPath)).toEqual(MODEL_BYTES);
  }

  function expectFailure({ settings, downloadStatus }, failure) {
    expect(settings.modelState).toBe('error');
    expect(downloadStatus.failure).toEqual(failure);
    expect(fs.existsSync(getDeviceModelPaths(device).modelPath)).toBe(false);
  }

  /** Makes the third append write part of its range, and then calls `interrupt`. */
  function interruptThirdAppend(interrupt) {
    const { appendFile } = device.fileSystem;
    jest
      .spyOn(device.fileSystem, 'appendFile')
      .mockImplementationOnce(appendFile)
      .mockImplementationOnce(appendFile)
      .mockImplementationOnce(async (sourcePath, destinationPath) => {
        fs.appendFileSync(destinationPath, fs.readFileSync(sourcePath).subarray(0, 300));
        await interrupt();
      });
  }

  test('the model arrives in bounded ranges', async () => {
    expectInstalledModel(await runModelDownload(store));
    expect(server.ranges).toEqual(ALL_RANGES);
  });

  test('a connection cut mid-range repeats that range', async () => {
    server.handlers[1] = cutMidRange;

    expectInstalledModel(await runModelDownload(store));
    expect(server.ranges).toEqual(ALL_RANGES.toSpliced(1, 0, 'bytes=1000-1999'));
  });

  test('a stalled range times out and is repeated', async () => {
    device.downloadPolicy.rangeTimeoutMs = 500;
    server.handlers[0] = stallMidRange;

    expectInstalledModel(await runModelDownload(store));
    expect(server.ranges.slice(0, 2)).toEqual(['bytes=0-999', 'bytes=0-999']);
  });

  test('a pause during a stalled range keeps only whole ranges', async () => {
    await new Promise(resolve => {
      server.handlers[2] = (request, response) => resolve(stallMidRange(request, response));
      store.getState().startModelDownload();
    });
    await store.getState().pauseModelDownload();

    expect(store.getState().settings.modelBytesDone).toBe(2000);
    expectInstalledModel(await runModelDownload(store));
  });

  test.each([403, 416, 500])('status %d sets the error state', async statusCode => {
    server.handlers[2] = respondWithStatus(statusCode);

    expectFailure(await runModelDownload(store), { reason: 'httpError', statusCode });
    expect(server.ranges).toHaveLength(3);
  });

  test('a retry after an HTTP error continues from the same offset', async () => {
    server.handlers[2] = respondWithStatus(500);
    await runModelDownload(store);

    expectInstalledModel(await runModelDownload(store));
    expect(server.ranges.slice(3)).toEqual(ALL_RANGES.slice(2));
  });

  test('every range follows the redirect from the configured URL', async () => {
    const storageServer = await startModelServer();
    const redirect = (_request, response) =>
      response.writeHead(307, { Location: storageServer.url }).end();
    server.handlers.push(...ALL_RANGES.map(() => redirect));
    const state = await runModelDownload(store);
    await storageServer.close();

    expectInstalledModel(state);
    expect([server.ranges, storageServer.ranges]).toEqual([ALL_RANGES, ALL_RANGES]);
  });

  test('a server that ignores Range is refused before its body ends', async () => {
    server.handlers[1] = (_request, response) => response.writeHead(200).write(MODEL_BYTES);

    expectFailure(await runModelDownload(store), { reason: 'rangeMismatch' });
    expect(fs.statSync(getDeviceModelPaths(device).partialPath).size).toBe(1000);
  });

  test('a range of a file of another size is refused', async () => {
    server.handlers[0] = (request, response) =>
      response.end(writeRangeHeaders(request, response, Buffer.alloc(9000)));

    expectFailure(await runModelDownload(store), { reason: 'rangeMismatch' });
  });

  test('corrupt bytes fail the digest, and a retry starts from zero', async () => {
    server.handlers[3] = (request, response) =>
      response.end(writeRangeHeaders(request, response, Buffer.alloc(MODEL_BYTES.length)));

    expectFailure(await runModelDownload(store), { reason: 'digestMismatch' });
    expectInstalledModel(await runModelDownload(store));
    expect(server.ranges).toEqual([...ALL_RANGES, ...ALL_RANGES]);
  });

  test('a disk that fills mid-append reports the space needed, and resumes once freed', async () => {
    interruptThirdAppend(() => {
      device.fileSystem.freeBytes = 0;
      throw new Error(platform === 'ios' ? 'RNFS error 0' : 'ENOSPC');
    });

    const failure = { reason: 'storageFull', requiredBytes: 200_002_200 };
    expectFailure(await runModelDownload(store), failure);
    device.fileSystem.freeBytes = 1e9;
    expectInstalledModel(await runModelDownload(store));
  });

  test('a restart mid-append resumes from the size of the partial file', async () => {
    await new Promise(resolve => {
      // The append never settles, as if the process had been killed.
      interruptThirdAppend(() => new Promise(() => resolve()));
      store.getState().startModelDownload();
    });

    expectInstalledModel(await waitForDownloadEnd(await launchStore(device)));
    expect(server.ranges[3]).toBe('bytes=2300-3299');
  });

  test('connection resets show as offline, and the download resumes by itself', async () => {
    server.handlers.push(...Array(3).fill((_request, response) => response.destroy()));
    await store.getState().startModelDownload();
    const state = await waitForState(store, next => next.downloadStatus.phase === 'offline');

    expect(state.settings.modelState).toBe('downloading');
    expectInstalledModel(await waitForDownloadEnd(store));
  });
});
