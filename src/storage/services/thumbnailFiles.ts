import {
  fitFrameToPlayer,
  getVisibleCrop,
  type Rectangle,
  type Size,
} from '../../analysis/playerLayout';
import type { AppDependencies } from '../../dependencies';
import type { FileSystem } from '../../platform/FileSystem';
import type { Landmark, PoseFrame } from '../../platform/PoseEstimator';
import { getMediaPath, getOverlayFileName } from '../mediaDirectory';

/** The skeleton of a thumbnail. `frameBounds` is in the coordinates of an image of `imageSize`. */
export type ThumbnailOverlay = { imageSize: Size; frameBounds: Rectangle; landmarks: Landmark[] };

type ThumbnailRequest = {
  videoName: string;
  thumbnailName: string;
  videoSize: Size;
  pose: PoseFrame;
};

export const THUMBNAIL_SIZE: Size = { width: 150, height: 185 };
const MAX_THUMBNAIL_PIXELS = 560;

/** Writes the frame of `pose`, cropped to the player, and its overlay if `pose` has landmarks. */
export async function writeThumbnail(
  { fileSystem, videoDecoder }: Pick<AppDependencies, 'fileSystem' | 'videoDecoder'>,
  { videoName, thumbnailName, videoSize, pose }: ThumbnailRequest,
): Promise<void> {
  const { width, height, x, y } = fitFrameToPlayer([pose], videoSize, THUMBNAIL_SIZE);
  const crop = getVisibleCrop({ x, y, width, height }, THUMBNAIL_SIZE);
  await videoDecoder.extractFrame({
    videoPath: getMediaPath(fileSystem, videoName),
    timeMs: pose.t,
    crop,
    maxDimension: MAX_THUMBNAIL_PIXELS,
    outputPath: getMediaPath(fileSystem, thumbnailName),
  });
  if (pose.landmarks.length === 0) return;

  const overlay: ThumbnailOverlay = {
    imageSize: { width: crop.width * width, height: crop.height * height },
    frameBounds: { x: -crop.x * width, y: -crop.y * height, width, height },
    landmarks: pose.landmarks,
  };
  const overlayPath = getMediaPath(fileSystem, getOverlayFileName(thumbnailName));
  await fileSystem.appendText(overlayPath, JSON.stringify(overlay));
}

export async function readThumbnailOverlay(
  fileSystem: FileSystem,
  thumbnailName: string,
): Promise<ThumbnailOverlay | null> {
  const path = getMediaPath(fileSystem, getOverlayFileName(thumbnailName));
  return (await fileSystem.exists(path)) ? JSON.parse(await fileSystem.readText(path)) : null;
}
