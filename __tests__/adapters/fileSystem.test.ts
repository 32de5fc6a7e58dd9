import RNFS from 'react-native-fs';

import { fileSystem } from '../../src/adapters/fileSystem';

jest.mock('react-native-fs', () => ({
  appendFile: jest.fn(),
  exists: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('does not unlink a path that does not exist', async () => {
  jest.mocked(RNFS.exists).mockResolvedValue(false);
  await fileSystem.remove('/cache/missing');
  expect(RNFS.unlink).not.toHaveBeenCalled();
});

it('omits directories from a file listing', async () => {
  jest.mocked(RNFS.readDir).mockResolvedValue([
    { name: 'clip.mp4', isFile: () => true },
    { name: 'frames', isFile: () => false },
  ]);
  expect(await fileSystem.listFileNames('/cache')).toEqual(['clip.mp4']);
});

it('rejects a file that iOS cannot decode as UTF-8', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ text: async () => null });
  await expect(fileSystem.readText('/cache/photo.jpg')).rejects.toThrow('not UTF-8');
});

it('rejects with the reason of an append that fails on iOS', async () => {
  const userInfo = { ExceptionReason: 'No space left on device' };
  const error = Object.assign(new Error('RNFS error 0.'), { userInfo });
  jest.mocked(RNFS.appendFile).mockRejectedValue(error);
  await expect(fileSystem.appendText('/cache/export.json', '{')).rejects.toThrow('No space left');
});
