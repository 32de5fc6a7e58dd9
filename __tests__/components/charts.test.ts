import { computeAxisScale } from '../../src/components/charts/chartScale';
import { buildLinePaths } from '../../src/components/charts/linePaths';

test.each([
  ['a spread of values', [3.2, 8.4], [2, 4, 6, 8, 10]],
  ['a single value', [3], [2, 3, 4]],
  ['only zero', [0, 0], [0, 1]],
  ['an outlier', [0, 135], [0, 50, 100, 150]],
])('the axis encloses %s', (_name, values, ticks) => {
  expect(computeAxisScale(values, 1).ticks).toEqual(ticks);
});

test('a null position splits the line', () => {
  const { line } = buildLinePaths([{ x: 0, y: 1 }, null, { x: 2, y: 3 }, { x: 3, y: 4 }], 10);
  expect(line).toBe('M0.0 1.0h0M2.0 3.0L3.0 4.0h0');
});
