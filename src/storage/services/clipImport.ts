import { isClipTooLong } from '../../analysis/clipRules';
import type { AppDependencies } from '../../dependencies';
import type { VideoInfo } from '../../platform/VideoDecoder';
import { getMediaDirectory } from '../mediaDirectory';
import { isStorageFullError } from '../storageErrors';
import type { MediaService } from './mediaService';
import { writeThumbnail } from './thumbnailFiles';

/** A video in the media directory without a row. Both file names are reserved. */
export type PickedClip = { videoName: string; thumbnailName: string; videoInfo: VideoInfo };

export type ClipRefusal =
  { outcome: 'unreadable' | 'storageFull' } | { outcome: 'tooLong'; durationMs: number };

export type PickResult =
  | { outcome: 'picked'; clip: PickedClip }
  | { outcome: 'cancelled' }
  | { outcome: 'permissionDenied' }
  | ClipRefusal;

/** Room for the poses, the images and the database journal. The picker has copied the video already. */
const REQUIRED_FREE_BYTES = 50 * 1024 ** 2;

/** iOS selects the demuxer by the extension. */
function getExtension(path: string): string {
  return /\.(\w{1,5})$/.exec(path)?.[1] ?? 'mp4';
}

async function importVideo(
  dependencies: AppDependencies,
  media: MediaService,
  sourcePath: string,
): Promise<PickResult> {
  const { fileSystem, videoDecoder } = dependencies;
  const videoInfo = await videoDecoder.probeVideo(sourcePath);
  const { durationMs } = videoInfo;
  if (isClipTooLong(durationMs)) return { outcome: 'tooLong', durationMs };
  if ((await fileSystem.getFreeBytes()) < REQUIRED_FREE_BYTES) return { outcome: 'storageFull' };

  const videoName = media.reserveFileName(getExtension(sourcePath));
  const thumbnailName = media.reserveFileName('jpg');
  try {
    await fileSystem.makeDirectory(getMediaDirectory(fileSystem));
    await fileSystem.move(sourcePath, media.getPath(videoName));
    const pose = { t: durationMs / 2, landmarks: [] };
    await writeThumbnail(dependencies, { videoName, thumbnailName, videoSize: videoInfo, pose });
    return { outcome: 'picked', clip: { videoName, thumbnailName, videoInfo } };
  } catch (error) {
    await media.releaseFileNames([videoName, thumbnailName]);
    throw error;
  }
}

/** Lets the user pick a video, checks it and moves it into the media directory. A refusal leaves no file. */
export async function pickClip(
  dependencies: AppDependencies,
  media: MediaService,
): Promise<PickResult> {
  const { photoLibrary, videoPicker, fileSystem } = dependencies;
  if ((await photoLibrary.requestPermission('pick')) === 'denied') {
    return { outcome: 'permissionDenied' };
  }
  let sourcePath: string | null = null;
  try {
    sourcePath = await videoPicker.pickVideo();
    if (sourcePath === null) return { outcome: 'cancelled' };
    return await importVideo(dependencies, media, sourcePath);
  } catch (error) {
    return { outcome: isStorageFullError(error) ? 'storageFull' : 'unreadable' };
  } finally {
    if (sourcePath !== null) await fileSystem.remove(sourcePath);
  }
}
