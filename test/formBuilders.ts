import fs from 'node:fs';
import { computeFormMetrics } from '../src/analysis/formMetrics';
import { getMediaDirectory, getMediaPath } from '../src/storage/mediaDirectory';
import { buildAnalysis } from './builders';
import { buildPoseClip, getSwingPosture, SWING } from './skeletonBuilders';
import { createDevice } from './testDevice';

/** A done analysis of the synthetic 5 s swing, with its track. `videoUri` defaults to a file name. */
export function buildClip({ peakMs = SWING.peakMs, frameRate = 30, ...overrides } = {}) {
  const poseClip = buildPoseClip({ frameRate, getPosture: t => getSwingPosture(t, peakMs) });
  const base = buildAnalysis({ fps: frameRate, frameCount: poseClip.frames.length, ...overrides });
  const metrics = computeFormMetrics(poseClip, base);
  return {
    analysis: { ...base, videoUri: `${base.id}.mp4`, metrics, ...overrides },
    track: { poses: poseClip.frames, frameTimestampsMs: poseClip.frames.map(pose => pose.t) },
  };
}

export function writeMediaFile({ fileSystem }, fileName: string) {
  fs.mkdirSync(getMediaDirectory(fileSystem), { recursive: true });
  fs.writeFileSync(getMediaPath(fileSystem, fileName), 'media');
}

export function listMediaFiles({ fileSystem }): string[] {
  const directory = getMediaDirectory(fileSystem);
  return fs.existsSync(directory) ? fs.readdirSync(directory).sort() : [];
}

/** A device that holds `clips` from `buildClip`, and their video files. */
export async function createDeviceWithClips(clips, options = {}) {
  const device = await createDevice({
    formAnalyses: clips.map(({ analysis }) => analysis),
    tracks: new Map(clips.filter(clip => clip.track).map(clip => [clip.analysis.id, clip.track])),
    ...options,
  });
  for (const { analysis } of clips) {
    if (analysis.videoUri) writeMediaFile(device, analysis.videoUri);
  }
  return device;
}
