import { useEffect, useState } from 'react';
import type { FrameImageRequest } from '../../store/formMediaSlice';
import { useAppStore } from '../../store/useAppStore';

type FrameImage = { timeMs: number; uri: string };

type FrameImages = {
  /** One entry for each of `timesMs`. An entry keeps its previous image until the next has loaded. */
  images: (FrameImage | undefined)[];
  isComplete: boolean;
  hasFailed: boolean;
  retry(): void;
};

/**
 * Extracts the frames at `timesMs` one at a time, skipping the times that a drag has passed meanwhile.
 * `options` must not change. A `videoName` of `null` extracts nothing.
 */
export function useFrameImages(
  videoName: string | null,
  timesMs: number[],
  options: Omit<FrameImageRequest, 'timeMs'>,
): FrameImages {
  const loadFrameImage = useAppStore(state => state.loadFrameImage);
  const [imagesByIndex, setImagesByIndex] = useState<Record<number, FrameImage>>({});
  const [status, setStatus] = useState<'idle' | 'extracting' | 'failed'>('idle');
  const staleIndex = timesMs.findIndex((timeMs, index) => imagesByIndex[index]?.timeMs !== timeMs);
  const timeMs = timesMs[staleIndex];

  useEffect(() => {
    if (videoName === null || timeMs === undefined || status !== 'idle') return;
    setStatus('extracting');
    loadFrameImage(videoName, { ...options, timeMs }).then(
      uri => {
        setImagesByIndex(images => ({ ...images, [staleIndex]: { timeMs, uri } }));
        setStatus('idle');
      },
      () => setStatus('failed'),
    );
  }, [videoName, timeMs, staleIndex, status, options, loadFrameImage]);

  return {
    images: timesMs.map((_, index) => imagesByIndex[index]),
    isComplete: videoName === null || staleIndex === -1,
    hasFailed: status === 'failed',
    retry: () => setStatus('idle'),
  };
}
