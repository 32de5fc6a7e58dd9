import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { videoPicker } from '../../src/adapters/videoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

function pickVideo(response, cachedFileNames = []) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  jest
    .mocked(RNFS.readDir)
    .mockResolvedValue(cachedFileNames.map(name => ({ name, isFile: () => true })));
  return videoPicker.pickVideo();
}

it('resolves with the decoded path of the copy', async () => {
  expect(await pickVideo({ assets: [{ uri: 'file:///tmp/My%20swing.mov' }] })).toBe(
    '/tmp/My swing.mov',
  );
});

it('resolves with null when the user cancels', async () => {
  expect(await pickVideo({ didCancel: true })).toBeNull();
});

it('rejects when the response has an error code', async () => {
  await expect(pickVideo({ errorCode: 'others' })).rejects.toThrow('others');
});

it('removes only the copy that Android does not report', async () => {
  await pickVideo({ assets: [{ uri: 'file:///cache/rn_image_picker_lib_temp_2.mp4' }] }, [
    'rn_image_picker_lib_temp_1.mp4',
    'rn_image_picker_lib_temp_2.mp4',
    'export.json',
  ]);
  expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([['/cache/rn_image_picker_lib_temp_1.mp4']]);
});

it('restores the temporary directory that iOS reports for a clip that did not load', async () => {
  await expect(pickVideo({ assets: [{ uri: 'file:///tmp/' }] })).rejects.toThrow('directory');
  expect(RNFS.mkdir).toHaveBeenCalledWith('/tmp/', undefined);
});
