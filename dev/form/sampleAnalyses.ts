import { computeFormMetrics } from '../../src/analysis/formMetrics';
import type {
  AnalysisKind,
  AnalysisOptions,
  FormAnalysis,
  PoseTrack,
} from '../../src/analysis/types';
import { addDays, type CalendarDate } from '../../src/calendar/calendarDate';
import { getMediaPath, getOverlayFileName } from '../../src/storage/mediaDirectory';
import { writeThumbnail } from '../../src/storage/services/thumbnailFiles';
import type { BrowserFileSystem } from '../browserFileSystem';
import { createBrowserVideoDecoder } from '../pose/browserVideoDecoder';
import { renderSampleClip } from '../pose/sampleClip';
import { buildSamplePoseClip, SAMPLE_PLAYER } from '../pose/sampleMotion';

type Sample = { kind: AnalysisKind; variation: number; daysAgo: number };

const SAMPLES: Sample[] = [
  { kind: 'swing', variation: 3, daysAgo: 1 },
  { kind: 'pitch', variation: 0, daysAgo: 7 },
  { kind: 'swing', variation: 2, daysAgo: 15 },
  { kind: 'swing', variation: 1, daysAgo: 28 },
];

/** Short and small, so that all the samples encode in a few seconds. */
const CLIP_FORMAT = { durationMs: 1500, frameRate: 60, width: 540, height: 640 };

/** The poses are the drawing's true ones, so the pose model does not run. */
async function createSampleAnalysis(
  { kind, variation, daysAgo }: Sample,
  profileId: string,
  today: CalendarDate,
  fileSystem: BrowserFileSystem,
): Promise<{ analysis: FormAnalysis; track: PoseTrack }> {
  const id = `sample-${kind}-${variation}`;
  const clipOptions = { ...CLIP_FORMAT, kind, variation };
  const options: AnalysisOptions = {
    kind,
    heightCm: SAMPLE_PLAYER.heightCm,
    wristSide: SAMPLE_PLAYER.wristSide[kind],
    slowMotionFactor: 1,
    range: null,
    crop: null,
  };
  const { frames, ...videoSize } = buildSamplePoseClip(clipOptions);
  const metrics = computeFormMetrics({ ...videoSize, frames }, options);
  const pose = metrics && frames[metrics.peakFrame];
  if (!pose) throw new Error(`The sample "${id}" has no measurable pose.`);

  const videoName = `${id}.mp4`;
  const thumbnailName = `${id}.jpg`;
  const videoDecoder = createBrowserVideoDecoder(fileSystem.readBlob, fileSystem.writeBlob);
  await fileSystem.writeBlob(
    getMediaPath(fileSystem, videoName),
    await renderSampleClip(clipOptions),
  );
  await fileSystem.remove(getMediaPath(fileSystem, getOverlayFileName(thumbnailName)));
  await writeThumbnail({ fileSystem, videoDecoder }, { videoName, thumbnailName, videoSize, pose });

  return {
    analysis: {
      ...options,
      ...videoSize,
      id,
      profileId,
      createdAt: new Date(`${addDays(today, -daysAgo)}T17:00:00`).toISOString(),
      videoUri: videoName,
      thumbnailUri: thumbnailName,
      sequenceUri: null,
      fps: CLIP_FORMAT.frameRate,
      frameCount: frames.length,
      status: 'done',
      failureReason: null,
      metrics,
    },
    track: { poses: [...frames], frameTimestampsMs: frames.map(frame => frame.t) },
  };
}

export async function createSampleAnalyses(
  profileId: string,
  today: CalendarDate,
  fileSystem: BrowserFileSystem,
): Promise<{ formAnalyses: FormAnalysis[]; tracks: Map<string, PoseTrack> }> {
  const samples = await Promise.all(
    SAMPLES.map(sample => createSampleAnalysis(sample, profileId, today, fileSystem)),
  );
  return {
    formAnalyses: samples.map(({ analysis }) => analysis),
    tracks: new Map(samples.map(({ analysis, track }) => [analysis.id, track])),
  };
}
