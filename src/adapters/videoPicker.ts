import { launchImageLibrary } from 'react-native-image-picker';

import type { VideoPicker } from '../platform/VideoPicker';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUri';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the library copies each video into the cache twice and reports only one copy. */
async function removeUnreportedCopies(reportedPath: string | null): Promise<void> {
  const fileNames = await fileSystem.listFileNames(fileSystem.cacheDirectory);
  const unreportedNames = fileNames.filter(
    name => name.startsWith(ANDROID_COPY_PREFIX) && !reportedPath?.endsWith(`/${name}`),
  );
  await Promise.all(
    unreportedNames.map(name => fileSystem.remove(`${fileSystem.cacheDirectory}/${name}`)),
  );
}

export const videoPicker: VideoPicker = {
  async pickVideo() {
    // 'current' prevents iOS from transcoding the clip.
    const response = await launchImageLibrary({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
    if (response.didCancel) return null;

    const uri = response.assets?.[0]?.uri;
    const path = uri ? toFilePath(uri) : null;
    await removeUnreportedCopies(path);
    // When iOS cannot load a clip, such as one in iCloud while offline, the library deletes the
    // app's temporary directory and reports it as the asset. Later picks are copied into it.
    if (path?.endsWith('/')) {
      await fileSystem.makeDirectory(path);
      throw new Error(`launchImageLibrary returned the directory "${path}".`);
    }
    if (path === null) {
      const cause = response.errorMessage ?? response.errorCode ?? 'the response has no asset URI';
      throw new Error(`launchImageLibrary failed: ${cause}`);
    }
    return path;
  },
};
