import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../platform/DocumentPicker';
import { toFilePath } from './fileUri';

/** Each copy gets a new directory, so the provider's file name never has to be part of a path. */
const COPY_FILE_NAME = 'document';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return toFilePath(copy.localUri);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // A JSON type filter hides valid files in some Android document providers.
      const [{ uri, name, size }] = await pick({ type: types.allFiles });
      return { name: name ?? COPY_FILE_NAME, sizeBytes: size, copyToCache: () => copyToCache(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
