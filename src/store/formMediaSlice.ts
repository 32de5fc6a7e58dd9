import type { FormAnalysis, PoseTrack } from '../analysis/types';
import { toLocalDate } from '../calendar/calendarDate';
import type { FrameRequest, VideoInfo } from '../platform/VideoDecoder';
import { getMediaDirectory } from '../storage/mediaDirectory';
import { pickClip, type PickedClip, type PickResult } from '../storage/services/clipImport';
import type { MediaService } from '../storage/services/mediaService';
import { readThumbnailOverlay, type ThumbnailOverlay } from '../storage/services/thumbnailFiles';
import { prepareSharedPath } from '../storage/sharedFiles';
import type { SliceContext } from './types';

export type FrameImageRequest = Pick<FrameRequest, 'timeMs' | 'crop' | 'maxDimension'>;
type Thumbnail = { uri: string; overlay: ThumbnailOverlay | null };

/** A `videoName` or `thumbnailName` is the name of a file in the media directory. */
export type FormMediaSlice = {
  /** A picked clip must be passed to `releaseClip` later, whether or not it was added. */
  pickClip(): Promise<PickResult>;
  /** Removes the files of `clip`, unless an analysis refers to them. Never rejects. */
  releaseClip(clip: PickedClip): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves with `null` for a missing file. */
  findMediaUri(fileName: string | null): Promise<string | null>;
  loadThumbnail(thumbnailName: string | null): Promise<Thumbnail | null>;
  loadPoseTrack(analysisId: string): Promise<PoseTrack | null>;
  probeVideo(videoName: string): Promise<VideoInfo>;
  /** Resolves with one frame as a `data:` URI. */
  loadFrameImage(videoName: string, request: FrameImageRequest): Promise<string>;
  saveSequencePhoto(analysis: FormAnalysis, pngBase64: string): Promise<'saved' | 'denied'>;
  shareSequencePhoto(analysis: FormAnalysis, pngBase64: string): Promise<void>;
};

export function createFormMediaSlice(
  { get, dependencies, repositories, generateIdentity }: SliceContext,
  media: MediaService,
  updateAnalysis: (analysis: FormAnalysis) => Promise<unknown>,
): FormMediaSlice {
  const { fileSystem, photoLibrary, shareSheet, videoDecoder } = dependencies;

  return {
    pickClip: () => pickClip(dependencies, media),
    releaseClip: clip => media.releaseFileNames([clip.videoName, clip.thumbnailName]),
    openSystemSettings: () => photoLibrary.openSystemSettings(),
    findMediaUri: media.findUri,
    loadPoseTrack: repositories.formAnalyses.loadTrack,
    probeVideo: videoName => videoDecoder.probeVideo(media.getPath(videoName)),

    async loadThumbnail(thumbnailName) {
      const uri = await media.findUri(thumbnailName);
      if (thumbnailName === null || uri === null) return null;
      return { uri, overlay: await readThumbnailOverlay(fileSystem, thumbnailName) };
    },

    async loadFrameImage(videoName, request) {
      const outputPath = `${fileSystem.cacheDirectory}/frame-${generateIdentity().id}.jpg`;
      const videoPath = media.getPath(videoName);
      try {
        await videoDecoder.extractFrame({ ...request, videoPath, outputPath });
        return `data:image/jpeg;base64,${await fileSystem.readBase64(outputPath)}`;
      } finally {
        await fileSystem.remove(outputPath);
      }
    },

    async saveSequencePhoto(analysis, pngBase64) {
      if ((await photoLibrary.requestPermission('save')) === 'denied') return 'denied';
      const sequenceUri = media.reserveFileName('png');
      try {
        await fileSystem.makeDirectory(getMediaDirectory(fileSystem));
        await fileSystem.writeBase64(media.getPath(sequenceUri), pngBase64);
        await updateAnalysis({ ...analysis, sequenceUri });
        await photoLibrary.saveImage(media.getPath(sequenceUri));
      } finally {
        await media.releaseFileNames([sequenceUri]);
      }
      get().trackEvent('sequence_photo_saved');
      return 'saved';
    },

    async shareSequencePhoto({ kind, createdAt }, pngBase64) {
      const date = toLocalDate(new Date(createdAt));
      const path = await prepareSharedPath(fileSystem, `inningbook-${kind}-${date}.png`);
      await fileSystem.writeBase64(path, pngBase64);
      await shareSheet.shareFile(path, 'image/png');
    },
  };
}
