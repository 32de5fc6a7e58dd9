import type { Point } from '../../../src/analysis/geometry';
import type { AnalysisKind } from '../../../src/analysis/types';
import { createGradient, fillEllipse, strokePath, tracePath, type Context } from './shapes';

/** Metres from the player to beyond the edges of any frame. */
const EXTENT = 6;
const HORIZON_Y = -0.95;
const FENCE_TOP_Y = -1.2;
const CHALK_COLOR = '#F7F1E3';

const CLOUDS = [
  { x: -0.62, y: -2.42, size: 0.2 },
  { x: 0.66, y: -2.08, size: 0.14 },
  { x: -1.7, y: -1.9, size: 0.17 },
  { x: 1.75, y: -2.0, size: 0.2 },
];

function fillBand(context: Context, topY: number, bottomY: number, colors: string[]): void {
  context.fillStyle = createGradient(context, { x: 0, y: topY }, { x: 0, y: bottomY }, colors);
  context.fillRect(-EXTENT, topY, 2 * EXTENT, EXTENT);
}

function drawSky(context: Context): void {
  fillBand(context, -EXTENT, FENCE_TOP_Y, ['#4C9BDB', '#4C9BDB', '#62AEE4', '#DDF0F7']);
  for (const { x, y, size } of CLOUDS) {
    fillEllipse(context, { x, y }, [size * 1.5, size * 0.36], '#F6FBFE');
    fillEllipse(context, { x: x - size * 0.4, y: y - size * 0.3 }, [size * 0.5], '#F6FBFE');
    fillEllipse(context, { x: x + size * 0.35, y: y - size * 0.2 }, [size * 0.4], '#F6FBFE');
  }
}

function drawOutfield(context: Context): void {
  for (const [rowIndex, color] of ['#A5CBA6', '#84B58B'].entries()) {
    for (let x = -EXTENT; x < EXTENT; x += 0.21) {
      const radius = 0.15 + 0.05 * Math.sin(x * 9 + rowIndex * 2);
      const y = FENCE_TOP_Y - 0.1 + rowIndex * 0.1;
      fillEllipse(context, { x: x + rowIndex * 0.1, y }, [radius], color);
    }
  }
  fillBand(context, FENCE_TOP_Y, HORIZON_Y, ['#4E8A6C', '#447D61']);
  context.fillStyle = '#3E735A';
  for (let x = -EXTENT; x < EXTENT; x += 0.36) context.fillRect(x, FENCE_TOP_Y, 0.008, 0.25);
  context.fillStyle = '#F0CF5E';
  context.fillRect(-EXTENT, FENCE_TOP_Y, 2 * EXTENT, 0.016);

  // Mown stripes widen towards the camera.
  for (let index = 0; index < 12; index += 1) {
    const topY = HORIZON_Y + 0.018 * index * (index + 2);
    const color = index % 2 === 0 ? '#79B662' : '#6CAB58';
    fillBand(context, topY, topY + 1, [color, color]);
  }
}

const toPoints = (coordinates: [number, number][]): Point[] =>
  coordinates.map(([x, y]) => ({ x, y }));

// prettier-ignore
const BATTERS_BOX = toPoints([[-0.74, -0.16], [0.68, -0.16], [0.84, 0.2], [-0.9, 0.2], [-0.74, -0.16]]);
// prettier-ignore
const HOME_PLATE = toPoints([[-0.26, 0.36], [-0.05, 0.3], [0.19, 0.3], [0.21, 0.43], [-0.05, 0.43]]);
// prettier-ignore
const PITCHING_RUBBER = toPoints([[-0.76, -0.07], [-0.65, -0.07], [-0.69, 0.1], [-0.82, 0.1]]);

export function drawField(context: Context, kind: AnalysisKind): void {
  drawSky(context);
  drawOutfield(context);
  const dirt = createGradient(context, { x: 0, y: -0.4 }, { x: 0, y: 0.7 }, ['#CF9663', '#B97845']);
  fillEllipse(context, { x: 0, y: 0.14 }, [1.7, 0.52], dirt);
  if (kind === 'swing') strokePath(context, BATTERS_BOX, 0.02, CHALK_COLOR);
  context.fillStyle = CHALK_COLOR;
  tracePath(context, kind === 'swing' ? HOME_PLATE : PITCHING_RUBBER);
  context.fill();
}
