import Share from 'react-native-share';

import type { ShareSheet } from '../platform/ShareSheet';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  /**
   * Android resolves as soon as a target is chosen, before that target reads the file, so the file
   * must outlive the call. A dismissed chooser resolves with `success: false` on both platforms.
   */
  async shareFile(path, mimeType) {
    const result = await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
    return result.success ? 'shared' : 'cancelled';
  },
};
