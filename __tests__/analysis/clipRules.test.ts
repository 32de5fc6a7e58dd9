import { createDefaultOptions, hasLowFrameRate } from '../../src/analysis/clipRules';
import { buildProfile } from '../../test/builders';
import { buildVideoInfo } from '../../test/fakeVideoDecoder';

test.each([
  [30, 1, true],
  [47, 1, true],
  [47.95, 1, false],
  [30, 4, false],
])('%d fps slowed %d× has a low frame rate: %s', (fps, slowMotionFactor, expected) => {
  expect(hasLowFrameRate({ fps, slowMotionFactor })).toBe(expected);
});

test.each([
  [{}, 1],
  [{ captureFrameRate: 120 }, 4],
  [{ captureFrameRate: 240 }, 8],
  [{ captureFrameRate: 120, frameRate: 120 }, 1],
  [{ hasSlowMotionHint: true }, 8],
  [{ hasSlowMotionHint: true, frameRate: 240 }, 1],
])('the metadata %j presets a slow-motion factor of %d', (metadata, slowMotionFactor) => {
  expect(createDefaultOptions(buildProfile(), buildVideoInfo(metadata))).toMatchObject({
    slowMotionFactor,
  });
});

test.each([
  [{ bats: 'R' }, 'swing', 'left'],
  [{ bats: 'L' }, 'swing', 'right'],
  [{ role: 'pitcher', throws: 'L' }, 'pitch', 'left'],
  [{ role: 'pitcher', throws: 'R' }, 'pitch', 'right'],
])('the player %j presets a %s measured at the %s wrist', (player, kind, wristSide) => {
  expect(createDefaultOptions(buildProfile(player), buildVideoInfo())).toMatchObject({
    kind,
    wristSide,
  });
});
