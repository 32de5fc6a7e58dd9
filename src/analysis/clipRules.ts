import type { VideoInfo } from '../platform/VideoDecoder';
import type { Profile } from '../profiles/types';
import type { AnalysisKind, AnalysisOptions, SlowMotionFactor, WristSide } from './types';

export const MAX_CLIP_SECONDS = 15;

/** In frames per second of real time. */
const LOW_FRAME_RATE_LIMIT = 48;

/** Rounds to tenths, so that 450 frames at 29.97 fps count as 15.0 s. */
function toRoundedSeconds(durationMs: number): number {
  return Math.round(durationMs / 100) / 10;
}

/** "15.1 s" */
export function formatSeconds(durationMs: number): string {
  return `${toRoundedSeconds(durationMs).toFixed(1)} s`;
}

export function isClipTooLong(durationMs: number): boolean {
  return toRoundedSeconds(durationMs) > MAX_CLIP_SECONDS;
}

/** Returns the mean frames per second of file time, to two decimals. */
export function getFrameRate({ frameTimestampsMs, durationMs }: VideoInfo): number {
  return Math.round((frameTimestampsMs.length * 100_000) / Math.max(1, durationMs)) / 100;
}

export function hasLowFrameRate(clip: { fps: number; slowMotionFactor: number }): boolean {
  // Rounding keeps 47.95 fps, the NTSC form of 48, above the limit.
  return Math.round(clip.fps * clip.slowMotionFactor) < LOW_FRAME_RATE_LIMIT;
}

function inferSlowMotionFactor(videoInfo: VideoInfo): SlowMotionFactor {
  const fps = getFrameRate(videoInfo);
  if (videoInfo.captureFrameRate !== null) {
    const ratio = videoInfo.captureFrameRate / fps;
    if (ratio >= 6) return 8;
    return ratio >= 3 ? 4 : 1;
  }
  // A hinted file that kept its high frame rate plays in real time. The iPhone's default is 8×.
  return videoInfo.hasSlowMotionHint && fps < LOW_FRAME_RATE_LIMIT ? 8 : 1;
}

/** Returns the lead wrist of a swing or the throwing wrist. A switch hitter defaults to batting right. */
export function getWristSide({ bats, throws }: Profile, kind: AnalysisKind): WristSide {
  if (kind === 'pitch') return throws === 'L' ? 'left' : 'right';
  return bats === 'L' ? 'right' : 'left';
}

export function createDefaultOptions(profile: Profile, videoInfo: VideoInfo): AnalysisOptions {
  const kind = profile.role === 'pitcher' ? 'pitch' : 'swing';
  return {
    kind,
    heightCm: profile.heightCm,
    wristSide: getWristSide(profile, kind),
    slowMotionFactor: inferSlowMotionFactor(videoInfo),
    range: null,
    crop: null,
  };
}
