export function buildFrameTimestamps(durationMs: number, frameRate: number): number[] {
  const frameCount = Math.round((durationMs * frameRate) / 1000);
  return Array.from({ length: frameCount }, (_, index) => (index * 1000) / frameRate);
}
