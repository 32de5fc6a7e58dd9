import { estimateRemainingMs } from '../../src/coach/downloadStatus';
import { describeDownloadFailure, formatTimeLeft } from '../../src/coach/downloadText';

test.each([
  [59_000, 'Under a minute left'],
  [60_000, 'About 1 minute left'],
  [1_500_000, 'About 25 minutes left'],
  [7_200_000, 'About 2 hours left'],
])('%d ms reads "%s"', (remainingMs, text) => {
  expect(formatTimeLeft(remainingMs)).toBe(text);
});

test('the required space is rounded up', () => {
  const failure = { reason: 'storageFull', requiredBytes: 1_829_509_152 };

  expect(describeDownloadFailure(failure)).toMatch(/needs 1\.9\sGB free/);
});

test('the time left is unknown from one sample', () => {
  expect(estimateRemainingMs([{ timeMs: 0, downloadedBytes: 500 }], 1000)).toBeNull();
});

test('the time left follows the recent rate', () => {
  const recentSamples = Array.from({ length: 10 }, (_, index) => ({
    timeMs: 60_000 + 1000 * index,
    downloadedBytes: 100 * (index + 1),
  }));

  expect(estimateRemainingMs([{ timeMs: 0, downloadedBytes: 0 }, ...recentSamples], 1500)).toBe(
    5000,
  );
});
