import fc from 'fast-check';
import { formatBattingStats } from '../../src/stats/battingStats';
import { formatPitchingStats } from '../../src/stats/pitchingStats';
import { formatRatio } from '../../src/stats/ratio';
import { buildBatting, buildPitching } from '../../test/builders';
import {
  createBattingArbitrary,
  pitchingArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/gameArbitraries';

/** Asserts that `text` is `exactValue` rounded to `decimalCount` places, or a dash where it is undefined. */
function expectRounded(text, exactValue, decimalCount) {
  if (!Number.isFinite(exactValue)) return expect(text).toBe('—');
  expect(text.split('.')[1]).toHaveLength(decimalCount);
  expect(Math.abs(Number(text) - exactValue)).toBeLessThanOrEqual(0.5 / 10 ** decimalCount + 1e-9);
}

describe('batting', () => {
  test.each([
    ['no hits is .000', { ab: 3 }, { avg: '.000' }],
    [
      'rates of one or more keep their leading digit',
      { ab: 1, h: 1, hr: 1 },
      { avg: '1.000', obp: '1.000', slg: '4.000', ops: '5.000' },
    ],
    ['OPS adds unrounded parts', { ab: 3, h: 1 }, { ops: '.667' }],
    ['a tie rounds up', { ab: 80, h: 19 }, { avg: '.238' }],
    ['OPS is undefined when SLG is', { bb: 2 }, { obp: '1.000', slg: '—', ops: '—' }],
    ['wOBA leaves out intentional walks', { ab: 1, bb: 2, ibb: 1 }, { woba: '.345' }],
  ])('%s', (_name, counts, expected) => {
    expect(formatBattingStats(buildBatting(counts))).toMatchObject(expected);
  });

  test('every rate agrees with its textbook formula', () => {
    const property = fc.property(createBattingArbitrary(700), line => {
      const { ab, h, d2, d3, hr, bb, ibb, hbp, sf } = line;
      const singles = h - d2 - d3 - hr;
      const obp = (h + bb + hbp) / (ab + bb + hbp + sf);
      const slg = (singles + 2 * d2 + 3 * d3 + 4 * hr) / ab;
      const weightedSum =
        0.69 * (bb - ibb) + 0.72 * hbp + 0.89 * singles + 1.27 * d2 + 1.62 * d3 + 2.1 * hr;
      const stats = formatBattingStats(line);
      expectRounded(stats.avg, h / ab, 3);
      expectRounded(stats.obp, obp, 3);
      expectRounded(stats.slg, slg, 3);
      expectRounded(stats.ops, obp + slg, 3);
      expectRounded(stats.woba, weightedSum / (ab + bb - ibb + sf + hbp), 3);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('pitching', () => {
  test.each([
    ['innings are thirds, not tenths', { outs: 2, er: 3 }, { ip: '0.2', era: '40.50' }],
    ['no outs leaves the rates undefined', { er: 3 }, { ip: '0.0', era: '—', whip: '—' }],
    ['no earned runs is 0.00', { outs: 9 }, { era: '0.00' }],
    ['a tie rounds up', { outs: 40, er: 3 }, { era: '2.03' }],
    ['K/BB is undefined without walks', { outs: 9, so: 4 }, { kbb: '—' }],
  ])('%s', (_name, counts, expected) => {
    expect(formatPitchingStats(buildPitching(counts))).toMatchObject(expected);
  });

  test('every rate agrees with its textbook formula', () => {
    const property = fc.property(pitchingArbitrary, line => {
      const innings = line.outs / 3;
      const stats = formatPitchingStats(line);
      expectRounded(stats.era, (9 * line.er) / innings, 2);
      expectRounded(stats.whip, (line.bb + line.h) / innings, 2);
      expectRounded(stats.k9, (9 * line.so) / innings, 2);
      expectRounded(stats.bb9, (9 * line.bb) / innings, 2);
      expectRounded(stats.kbb, line.so / line.bb, 2);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('every exact tie rounds up', () => {
  const property = fc.property(fc.nat(5000), fc.integer({ min: 1, max: 999 }), (units, factor) => {
    const tie = { numerator: (2 * units + 1) * factor, denominator: 2000 * factor };
    expect(Number(formatRatio(tie, 3))).toBe((units + 1) / 1000);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
