import { BufferTarget, CanvasSource, Mp4OutputFormat, Output, QUALITY_HIGH } from 'mediabunny';
import type { Point } from '../../../src/analysis/geometry';
import { buildFrameTimestamps } from '../frameTimestamps';
import {
  getCamera,
  getSampleFigure,
  projectVector,
  selectVariation,
  toAnimationTime,
  type SampleClipOptions,
} from '../sampleMotion';
import { drawField } from './fieldDrawing';
import type { Figure } from './figure';
import { drawPlayer, type Appearance } from './playerDrawing';
import { fillEllipse, type Context } from './shapes';

const APPEARANCES: [Appearance, ...Appearance[]] = [
  { jersey: ['#D2402F', '#9E2A20'], cap: ['#27406E', '#16264A'], skin: ['#EDB993', '#C98C66'] },
  { jersey: ['#2F57A6', '#1D3873'], cap: ['#C8392B', '#8F251C'], skin: ['#EDB993', '#C98C66'] },
  { jersey: ['#3A3F4C', '#22252E'], cap: ['#E58A2B', '#B36216'], skin: ['#EDB993', '#C98C66'] },
  { jersey: ['#7D2F57', '#531C39'], cap: ['#30323A', '#17181D'], skin: ['#EDB993', '#C98C66'] },
];

const BALL_RADIUS = 0.037;
/** Metres per ms. */
const BALL_SPEED = 0.011;

/** Frequent key frames make seeks fast. */
const KEY_FRAME_INTERVAL_SECONDS = 0.5;

function getBallPosition(figure: Figure, animationMs: number, { kind }: SampleClipOptions): Point {
  const distance = Math.abs(animationMs) * BALL_SPEED;
  if (kind === 'swing') {
    return { x: 0.33 + distance, y: -0.62 - distance * (animationMs < 0 ? 0.1 : 0.45) };
  }
  if (animationMs >= 0) return { x: 0.34 + distance, y: -1.58 + distance * 0.05 };
  const wrist = projectVector(figure.joints.rightWrist);
  return { x: wrist.x, y: wrist.y - 0.04 };
}

function drawFrame(context: Context, timeMs: number, options: SampleClipOptions): void {
  const figure = getSampleFigure(timeMs, options);
  const ball = getBallPosition(figure, toAnimationTime(timeMs, options), options);
  drawField(context, options.kind);
  drawPlayer(context, figure, options.kind, selectVariation(APPEARANCES, options.variation));
  fillEllipse(context, ball, [BALL_RADIUS], '#FFFFFF');
}

/** Uses VP9, which every Chromium build encodes, in MP4, which keeps exact frame timestamps. */
export async function encodeSampleClip(options: SampleClipOptions): Promise<Blob> {
  const { width, height, frameRate } = options;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`No 2D context is available for a ${width}×${height} canvas.`);
  const { scale, origin } = getCamera(options);
  context.setTransform(scale, 0, 0, scale, origin.x, origin.y);

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new CanvasSource(canvas, {
    codec: 'vp9',
    quality: QUALITY_HIGH,
    keyFrameInterval: KEY_FRAME_INTERVAL_SECONDS,
  });
  output.addVideoTrack(source, { frameRate });
  await output.start();
  for (const timeMs of buildFrameTimestamps(options.durationMs, frameRate)) {
    drawFrame(context, timeMs, options);
    await source.add(timeMs / 1000, 1 / frameRate);
  }
  await output.finalize();
  if (!target.buffer) throw new Error('The encoder produced no output.');
  return new Blob([target.buffer], { type: 'video/mp4' });
}
