import fc from 'fast-check';
import {
  CROP_CORNERS,
  DEFAULT_CROP,
  moveCrop,
  moveCropCorner,
} from '../../src/analysis/cropEditing';
import {
  fitFrameToPlayer,
  fitWholeFrame,
  getVisibleCrop,
  projectPoint,
} from '../../src/analysis/playerLayout';
import { buildLandmarks } from '../../test/skeletonBuilders';

const VIEW_SIZE = { width: 350, height: 354 };
const CAMERAS = [
  { width: 1080, height: 1920, staturePixels: 900 },
  { width: 1920, height: 1080, staturePixels: 900 },
  { width: 1920, height: 1080, staturePixels: 300, centerX: 0.05 },
];

function expectInsideFrame({ x, y, width, height }) {
  expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
  expect(Math.min(width, height)).toBeGreaterThan(0.1);
  expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-9);
}

describe.each(CAMERAS)('zooming to the player of %j', camera => {
  const landmarks = buildLandmarks({}, camera);
  const frameBounds = fitFrameToPlayer([{ t: 0, landmarks }], camera, VIEW_SIZE);

  test('keeps the aspect ratio', () => {
    expect(frameBounds.width / frameBounds.height).toBeCloseTo(camera.width / camera.height);
  });

  test('shows every joint', () => {
    const hiddenJoints = landmarks
      .map(landmark => projectPoint(landmark, frameBounds))
      .filter(({ x, y }) => x < 0 || y < 0 || x > VIEW_SIZE.width || y > VIEW_SIZE.height);

    expect(hiddenJoints).toEqual([]);
  });

  test('crops inside the frame', () => {
    expectInsideFrame(getVisibleCrop(frameBounds, VIEW_SIZE));
  });
});

test('a whole portrait frame is centred between two bars', () => {
  expect(fitWholeFrame({ width: 900, height: 1600 }, { width: 300, height: 160 })).toEqual({
    x: 105,
    y: 0,
    width: 90,
    height: 160,
  });
});

test('no sequence of drags takes the crop box outside the frame', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const drag = fc.record({
    corner: fc.constantFrom(null, ...CROP_CORNERS),
    x: distance,
    y: distance,
  });
  const applyDrag = (crop, { corner, ...offset }) =>
    corner ? moveCropCorner(crop, corner, offset) : moveCrop(crop, offset);

  fc.assert(
    fc.property(fc.array(drag), drags => expectInsideFrame(drags.reduce(applyDrag, DEFAULT_CROP))),
  );
});
