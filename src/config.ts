import type { DownloadPolicy, ModelSource } from './platform/CoachDependencies';

const MODEL_SHA256 = '7462734796d67c40ecec2ca98eddf970e171dbb6b370e43fd633ee75b69abe1b';

/** Gemma 2 2B instruct, Q4_0. This is the only network address in the app. */
export const MODEL_SOURCE: ModelSource = {
  url: `https://registry.ollama.ai/v2/library/gemma2/blobs/sha256:${MODEL_SHA256}`,
  sizeBytes: 1_629_509_152,
  sha256: MODEL_SHA256,
};

export const DOWNLOAD_POLICY: DownloadPolicy = {
  // Each range passes through JavaScript memory as base64 when it is appended.
  rangeBytes: 8 * 1024 ** 2,
  rangeTimeoutMs: 10 * 60_000,
  firstRetryDelayMs: 1000,
  maxRetryDelayMs: 30_000,
};
