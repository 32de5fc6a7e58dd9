import type { VideoDecoder } from '../../src/platform/VideoDecoder';

/** Decodes with WebCodecs. The demuxer loads on first use. */
export function createBrowserVideoDecoder(
  readFile: (path: string) => Blob,
  writeFile: (path: string, blob: Blob) => Promise<void>,
): VideoDecoder {
  return {
    async probeVideo(videoPath) {
      const { readVideoInfo } = await import('./videoDecoding');
      return readVideoInfo(readFile(videoPath));
    },
    async extractFrame(request) {
      const { encodeFrameAsJpeg } = await import('./videoDecoding');
      const jpeg = await encodeFrameAsJpeg(readFile(request.videoPath), request);
      await writeFile(request.outputPath, jpeg);
    },
  };
}
