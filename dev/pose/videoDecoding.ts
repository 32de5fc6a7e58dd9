import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
} from 'mediabunny';
import { FULL_FRAME } from '../../src/analysis/cropCoordinates';
import { findMaximum } from '../../src/analysis/timeSeries';
import type { FrameRequest, VideoInfo } from '../../src/platform/VideoDecoder';

const JPEG_QUALITY = 0.88;

/** A sink returns the last frame at or before a time, and timestamps are rounded to microseconds. */
const SEEK_OFFSET_MS = 0.01;

type FrameOptions = Pick<FrameRequest, 'crop' | 'maxDimension'>;

/** Calls `read` with the video track of `file`, and frees the demuxer and decoders afterwards. */
export async function withVideoTrack<T>(
  file: Blob,
  read: (track: InputVideoTrack) => Promise<T>,
): Promise<T> {
  const input = new Input({ source: new BlobSource(file), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('The file has no video track.');
    if (!(await track.canDecode())) {
      throw new Error(`This browser cannot decode the video codec "${await track.getCodec()}".`);
    }
    return await read(track);
  } finally {
    input.dispose();
  }
}

/** Omits frames with negative timestamps, which an edit list has trimmed from playback. */
export async function readFrameTimestamps(track: InputVideoTrack): Promise<number[]> {
  const timestampsMs: number[] = [];
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  for await (const { timestamp } of packets) {
    if (timestamp >= 0) timestampsMs.push(Math.round(timestamp * 1e6) / 1000);
  }
  if (timestampsMs.length === 0) throw new Error('The video track has no frames.');
  return timestampsMs.sort((a, b) => a - b);
}

/** Yields the upright, cropped frame at each of the ascending `timestampsMs`, in one reused canvas. */
export async function* decodeFrames(
  track: InputVideoTrack,
  timestampsMs: readonly number[],
  { crop, maxDimension }: FrameOptions,
): AsyncGenerator<{ timeMs: number; canvas: HTMLCanvasElement | OffscreenCanvas }> {
  const { x, y, width, height } = crop ?? FULL_FRAME;
  const frameWidth = await track.getDisplayWidth();
  const frameHeight = await track.getDisplayHeight();
  const pixelCrop = {
    left: Math.round(x * frameWidth),
    top: Math.round(y * frameHeight),
    width: Math.round(width * frameWidth),
    height: Math.round(height * frameHeight),
  };
  const scale = Math.min(1, maxDimension / Math.max(pixelCrop.width, pixelCrop.height));
  const sink = new CanvasSink(track, {
    crop: pixelCrop,
    width: Math.round(pixelCrop.width * scale),
    height: Math.round(pixelCrop.height * scale),
    fit: 'fill',
    poolSize: 1,
  });

  const frames = sink.canvasesAtTimestamps(timestampsMs.map(t => (t + SEEK_OFFSET_MS) / 1000));
  try {
    for (const timeMs of timestampsMs) {
      const { value: frame } = await frames.next();
      if (!frame) throw new Error(`The frame at ${timeMs} ms could not be decoded.`);
      yield { timeMs, canvas: frame.canvas };
    }
  } finally {
    await frames.return();
  }
}

export function readVideoInfo(file: Blob): Promise<VideoInfo> {
  return withVideoTrack(file, async track => ({
    durationMs: Math.round((await track.computeDuration()) * 1000),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    frameTimestampsMs: await readFrameTimestamps(track),
    captureFrameRate: null,
    hasSlowMotionHint: false,
  }));
}

export function encodeFrameAsJpeg(file: Blob, request: FrameRequest): Promise<Blob> {
  return withVideoTrack(file, async track => {
    const timestampsMs = await readFrameTimestamps(track);
    const nearestMs = findMaximum(timestampsMs, timeMs => -Math.abs(timeMs - request.timeMs)) ?? 0;
    for await (const { canvas } of decodeFrames(track, [nearestMs], request)) {
      const output = new OffscreenCanvas(canvas.width, canvas.height);
      output.getContext('2d')?.drawImage(canvas, 0, 0);
      return output.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    }
    throw new Error(`No frame was decoded for timeMs ${request.timeMs}.`);
  });
}
