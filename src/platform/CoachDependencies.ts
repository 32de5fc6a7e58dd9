import type { CoachModel } from './CoachModel';
import type { RangeDownloader } from './RangeDownloader';

export type ModelSource = { url: string; sizeBytes: number; sha256: string };

export type DownloadPolicy = {
  rangeBytes: number;
  /** A range that takes longer counts as a network failure. */
  rangeTimeoutMs: number;
  /** The delay doubles after each consecutive network failure, up to `maxRetryDelayMs`. */
  firstRetryDelayMs: number;
  maxRetryDelayMs: number;
};

export type CoachDependencies = {
  coachModel: CoachModel;
  downloadPolicy: DownloadPolicy;
  modelSource: ModelSource;
  rangeDownloader: RangeDownloader;
};
