import { DEFAULT_SAMPLE_OPTIONS, type SampleClipOptions } from './sampleMotion';

/** Draws a swing or pitch as an MP4 file. `buildSamplePoseClip` returns its true poses. */
export async function renderSampleClip(options: Partial<SampleClipOptions> = {}): Promise<Blob> {
  const { encodeSampleClip } = await import('./sample/clipEncoding');
  return encodeSampleClip({ ...DEFAULT_SAMPLE_OPTIONS, ...options });
}
