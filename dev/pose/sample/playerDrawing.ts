import { interpolatePoint, type Point } from '../../../src/analysis/geometry';
import type { AnalysisKind, WristSide } from '../../../src/analysis/types';
import { projectVector } from '../sampleMotion';
import { HEAD_RADIUS, type Figure } from './figure';
import {
  createGradient,
  fillEllipse,
  fillLimb,
  strokePath,
  tracePath,
  type Context,
  type Material,
} from './shapes';
import {
  addVectors,
  getDirection,
  interpolateVectors,
  normalizeVector,
  subtractVectors,
  type Vector,
} from './vector';

export type Appearance = { jersey: Material; cap: Material; skin: Material };

const PANTS: Material = ['#F7F5EF', '#C5C4C2'];
const SHOES: Material = ['#30323A', '#17181D'];
const WOOD: Material = ['#EDC688', '#B98643'];
const LEATHER: Material = ['#9A5A2B', '#663715'];
const HAIR_COLOR = '#33231B';
const TRIM_COLOR = '#F7F5EF';

function drawLeg(context: Context, { joints }: Figure, side: WristSide, socks: Material): void {
  const hip = projectVector(joints[`${side}Hip`]);
  const knee = projectVector(joints[`${side}Knee`]);
  const ankle = projectVector(joints[`${side}Ankle`]);
  const heel = projectVector(joints[`${side}Heel`]);
  const toe = projectVector(joints[`${side}Toe`]);
  const calf = interpolatePoint(knee, ankle, 0.3);
  fillLimb(context, [calf, ankle], [0.057, 0.035], socks);
  fillLimb(context, [ankle, toe], [0.04, 0.035], SHOES);
  fillLimb(context, [heel, toe], [0.04, 0.037], SHOES);
  fillLimb(context, [knee, calf], [0.066, 0.061], PANTS);
  fillLimb(context, [hip, knee], [0.088, 0.066], PANTS);
}

function drawTorso(context: Context, figure: Figure, { jersey, skin }: Appearance): void {
  const leftShoulder = projectVector(figure.joints.leftShoulder);
  const rightShoulder = projectVector(figure.joints.rightShoulder);
  const leftHip = projectVector(figure.joints.leftHip);
  const rightHip = projectVector(figure.joints.rightHip);
  const neck = projectVector(figure.neck);
  const toWaist = (hip: Point): Point => ({
    x: hip.x + (neck.x - figure.pelvis[0]) * 0.2,
    y: hip.y - 0.1,
  });
  const leftWaist = toWaist(leftHip);
  const rightWaist = toWaist(rightHip);
  const fillRoundedPolygon = (points: Point[], radius: number, [light, shade]: Material): void => {
    const fill = createGradient(context, leftShoulder, rightShoulder, [light, light, shade]);
    strokePath(context, [...points, ...points.slice(0, 1)], 2 * radius, fill);
    context.fillStyle = fill;
    tracePath(context, points);
    context.fill();
  };

  const leftChest = interpolatePoint(leftShoulder, neck, 0.2);
  const rightChest = interpolatePoint(rightShoulder, neck, 0.2);
  const leftHem = interpolatePoint(leftWaist, leftChest, 0.1);
  const rightHem = interpolatePoint(rightWaist, rightChest, 0.1);
  const collar = interpolatePoint(neck, projectVector(figure.head), 0.15);
  fillRoundedPolygon([leftWaist, leftHip, rightHip, rightWaist], 0.06, PANTS);
  fillRoundedPolygon([collar, leftChest, leftHem, rightHem, rightChest], 0.055, jersey);
  const beltEnds = [-0.22, 1.22].map(fraction => interpolatePoint(leftWaist, rightWaist, fraction));
  strokePath(context, beltEnds, 0.034, SHOES[0]);

  const getPlacketPoint = (fraction: number): Point =>
    projectVector(
      addVectors(
        interpolateVectors(figure.pelvis, figure.neck, fraction),
        figure.chestDirection,
        0.06,
      ),
    );
  strokePath(context, [getPlacketPoint(0.28), getPlacketPoint(0.98)], 0.022, jersey[1]);
  for (const fraction of [0.38, 0.55, 0.72, 0.89]) {
    fillEllipse(context, getPlacketPoint(fraction), [0.007], TRIM_COLOR);
  }
  fillEllipse(context, collar, [0.066, 0.058], TRIM_COLOR);
  fillLimb(context, [collar, projectVector(figure.head)], [0.048, 0.046], [skin[1], skin[1]]);
}

function drawHead(context: Context, { head, headYawDeg }: Figure, appearance: Appearance): void {
  const { skin, cap } = appearance;
  const center = projectVector(head);
  const getFacePoint = (yawDeg: number, pitchDeg: number, radius = 0.088): Point =>
    projectVector(addVectors(head, getDirection(headYawDeg + yawDeg, pitchDeg), radius));

  fillEllipse(context, { x: center.x - 0.014, y: center.y - 0.012 }, [0.086, 0.092], HAIR_COLOR);
  const face = createGradient(context, getFacePoint(30, 0), getFacePoint(-110, 0), skin);
  fillEllipse(context, { x: center.x + 0.008, y: center.y }, [0.083, HEAD_RADIUS], face);
  fillEllipse(context, getFacePoint(-100, -6), [0.015, 0.024], skin[1]);
  for (const yawDeg of [-24, 24]) {
    const eye = getFacePoint(yawDeg, 10, 0.08);
    fillEllipse(context, eye, [0.014, 0.009], '#FFFFFF');
    fillEllipse(context, { x: eye.x + 0.004, y: eye.y }, [0.008], HAIR_COLOR);
    const brow = [getFacePoint(yawDeg - 10, 24, 0.084), getFacePoint(yawDeg + 10, 24, 0.084)];
    strokePath(context, brow, 0.007, HAIR_COLOR);
  }
  const nose = [getFacePoint(0, 4), getFacePoint(0, -12, 0.105), getFacePoint(-7, -17)];
  strokePath(context, nose, 0.008, skin[1]);
  const mouth = [getFacePoint(-17, -36), getFacePoint(0, -39), getFacePoint(17, -36)];
  strokePath(context, mouth, 0.008, '#9C4A3C');

  const brimY = center.y - 0.045;
  context.fillStyle = createGradient(context, getFacePoint(30, 60), getFacePoint(-110, 0), cap);
  context.beginPath();
  context.ellipse(center.x, brimY, 0.098, 0.088, 0, Math.PI, 0);
  context.fill();
  fillEllipse(context, { x: getFacePoint(0, 0, 0.115).x, y: brimY }, [0.09, 0.015], cap[1]);
  fillEllipse(context, { x: getFacePoint(0, 0, 0.07).x, y: brimY - 0.043 }, [0.016], TRIM_COLOR);
}

function drawArm(
  context: Context,
  { joints }: Figure,
  side: WristSide,
  appearance: Appearance,
): void {
  const shoulder = projectVector(joints[`${side}Shoulder`]);
  const elbow = projectVector(joints[`${side}Elbow`]);
  const wrist = projectVector(joints[`${side}Wrist`]);
  const cuff = interpolatePoint(shoulder, elbow, 0.42);
  fillLimb(context, [shoulder, elbow], [0.052, 0.042], appearance.skin);
  fillLimb(context, [shoulder, interpolatePoint(cuff, elbow, 0.1)], [0.056, 0.056], PANTS);
  fillLimb(context, [shoulder, cuff], [0.062, 0.057], appearance.jersey);
  fillLimb(context, [elbow, wrist], [0.043, 0.029], appearance.skin);
}

function getHandPosition({ joints }: Figure, side: WristSide): Vector {
  const wrist = joints[`${side}Wrist`];
  return addVectors(wrist, normalizeVector(subtractVectors(wrist, joints[`${side}Elbow`])), 0.045);
}

function drawBat(context: Context, figure: Figure): void {
  const grip = interpolateVectors(
    getHandPosition(figure, 'left'),
    getHandPosition(figure, 'right'),
    0.5,
  );
  const getBatPoint = (distance: number): Point =>
    projectVector(addVectors(grip, figure.batDirection, distance));
  fillEllipse(context, getBatPoint(-0.11), [0.022], SHOES[0]);
  fillLimb(context, [getBatPoint(0.16), getBatPoint(0.48)], [0.015, 0.031], WOOD);
  fillLimb(context, [getBatPoint(0.48), getBatPoint(0.7)], [0.031, 0.033], WOOD);
  fillLimb(context, [getBatPoint(-0.1), getBatPoint(0.16)], [0.014, 0.015], SHOES);
}

/** Draws back to front. */
export function drawPlayer(
  context: Context,
  figure: Figure,
  kind: AnalysisKind,
  appearance: Appearance,
): void {
  const isBatBehindBody = figure.batDirection[2] < 0;
  fillEllipse(context, { x: figure.pelvis[0], y: 0.02 }, [0.58, 0.075], 'rgba(70, 35, 10, 0.22)');
  if (kind === 'swing' && isBatBehindBody) drawBat(context, figure);
  drawLeg(context, figure, 'right', appearance.cap);
  drawLeg(context, figure, 'left', appearance.cap);
  drawTorso(context, figure, appearance);
  drawHead(context, figure, appearance);
  drawArm(context, figure, 'left', appearance);
  drawArm(context, figure, 'right', appearance);
  if (kind === 'swing' && !isBatBehindBody) drawBat(context, figure);
  for (const side of ['right', 'left'] as const) {
    const hand: [Point, Point] = [
      projectVector(figure.joints[`${side}Wrist`]),
      projectVector(getHandPosition(figure, side)),
    ];
    if (kind === 'pitch' && side === 'left') fillLimb(context, hand, [0.05, 0.085], LEATHER);
    else fillLimb(context, hand, [0.03, 0.04], appearance.skin);
  }
}
