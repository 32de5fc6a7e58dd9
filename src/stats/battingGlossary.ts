import { BATTING_LABELS } from '../games/fieldLabels';
import type { BattingField } from '../games/types';
import { formatInteger } from '../text/textFormat';
import { countSingles, countTotalBases, formatBattingStats } from './battingStats';
import type { Explanation, StatDefinition } from './statDefinition';

function defineCount(field: BattingField, explanation: Explanation): StatDefinition {
  const { abbreviation, name } = BATTING_LABELS[field];
  return {
    abbreviation,
    name,
    ...explanation,
    formatValue: ({ batting }) => formatInteger(batting[field]),
  };
}

export const BATTING_STATS = {
  avg: {
    abbreviation: 'AVG',
    name: 'Batting average',
    definition: 'How often an at-bat ends in a hit.',
    formula: 'H ÷ AB',
    reading:
      '.300 means 3 hits in every 10 at-bats. It ignores walks, and counts a single the same as a home run.',
    formatValue: ({ batting }) => formatBattingStats(batting).avg,
    formatCalculation: ({ batting }) => `${batting.h} ÷ ${batting.ab}`,
  },
  obp: {
    abbreviation: 'OBP',
    name: 'On-base percentage',
    definition: 'How often you reach base by a hit, a walk or being hit by a pitch.',
    formula: '(H + BB + HBP) ÷ (AB + BB + HBP + SF)',
    reading:
      '.400 means you get on base 4 times in 10. Higher is better. Reaching on an error doesn’t count.',
    formatValue: ({ batting }) => formatBattingStats(batting).obp,
    formatCalculation: ({ batting: { h, bb, hbp, ab, sf } }) =>
      `(${h} + ${bb} + ${hbp}) ÷ (${ab} + ${bb} + ${hbp} + ${sf})`,
  },
  slg: {
    abbreviation: 'SLG',
    name: 'Slugging percentage',
    definition: 'How many bases your hits earn per at-bat. It measures power.',
    formula: 'Total bases ÷ AB',
    reading:
      'It runs from .000 to 4.000. The further it is above your batting average, the more of your hits go for extra bases.',
    formatValue: ({ batting }) => formatBattingStats(batting).slg,
    formatCalculation: ({ batting }) => `${countTotalBases(batting)} ÷ ${batting.ab}`,
  },
  ops: {
    abbreviation: 'OPS',
    name: 'On-base plus slugging',
    definition: 'Getting on base and hitting for power, added into one number.',
    formula: 'OBP + SLG',
    reading:
      'Higher is better, and .800 is a good mark in most leagues. The two parts are added before rounding, so the last digit can differ by one from the sum you see.',
    formatValue: ({ batting }) => formatBattingStats(batting).ops,
    formatCalculation: ({ batting }) =>
      `${formatBattingStats(batting).obp} + ${formatBattingStats(batting).slg}`,
  },
  woba: {
    abbreviation: 'wOBA',
    name: 'Weighted on-base average',
    definition:
      'Your all-round batting in one number. Each way of reaching base is weighted by how much it helps to score runs.',
    formula:
      '(0.69 × (BB − IBB) + 0.72 × HBP + 0.89 × 1B + 1.27 × 2B + 1.62 × 3B + 2.10 × HR)\n÷ (AB + BB − IBB + SF + HBP)',
    reading:
      'Read it like OBP: about .320 is ordinary and .400 is excellent. The weights here are fixed. Pro stat sites change theirs every season, so their figure can differ a little.',
    formatValue: ({ batting }) => formatBattingStats(batting).woba,
    formatCalculation({ batting }) {
      const { ab, bb, ibb, hbp, sf, d2, d3, hr } = batting;
      return (
        `(0.69 × (${bb} − ${ibb}) + 0.72 × ${hbp} + 0.89 × ${countSingles(batting)} + 1.27 × ${d2} + ` +
        `1.62 × ${d3} + 2.10 × ${hr})\n÷ (${ab} + ${bb} − ${ibb} + ${sf} + ${hbp})`
      );
    },
  },
  games: {
    abbreviation: 'G',
    name: 'Games batted',
    definition: 'The games in which you batted or ran the bases.',
    formula: 'Games with a batting line + games in past-season totals',
    reading: 'The more games, the more your rates can be trusted.',
    formatValue: totals => formatInteger(totals.battingGameCount),
  },
  singles: {
    abbreviation: '1B',
    name: 'Singles',
    definition: 'Hits on which you stop at first base.',
    formula: 'H − 2B − 3B − HR',
    reading: 'You never enter singles with a stepper: they are the hits that are left over.',
    formatValue: ({ batting }) => formatInteger(countSingles(batting)),
    formatCalculation: ({ batting: { h, d2, d3, hr } }) => `${h} − ${d2} − ${d3} − ${hr}`,
  },
  totalBases: {
    abbreviation: 'TB',
    name: 'Total bases',
    definition: 'All the bases that your hits earned.',
    formula: '1B + 2 × 2B + 3 × 3B + 4 × HR',
    reading: 'Walks and steals don’t count. Divided by at-bats, it gives your slugging percentage.',
    formatValue: ({ batting }) => formatInteger(countTotalBases(batting)),
    formatCalculation: ({ batting }) =>
      `${countSingles(batting)} + 2 × ${batting.d2} + 3 × ${batting.d3} + 4 × ${batting.hr}`,
  },
  pa: defineCount('pa', {
    definition: 'Every finished turn at the plate, however it ends.',
    formula: 'AB + BB + HBP + SF + SH, plus any catcher’s interference',
    reading: 'With fewer than about 50, one good or bad day moves your rates a lot.',
  }),
  ab: defineCount('ab', {
    definition: 'Turns at the plate that end in a hit, an out, an error or a fielder’s choice.',
    formula: 'PA − BB − HBP − SF − SH',
    reading: 'Walks and sacrifices aren’t at-bats, so they never lower your average.',
  }),
  h: defineCount('h', {
    definition: 'Batted balls on which you reach base without an error or a fielder’s choice.',
    formula: '1B + 2B + 3B + HR',
    reading: 'Doubles, triples and home runs each count as one hit.',
  }),
  d2: defineCount('d2', {
    definition: 'Hits on which you reach second base.',
    formula: 'One for each two-base hit',
    reading: 'Plenty of doubles is a sign of hard contact into the gaps.',
  }),
  d3: defineCount('d3', {
    definition: 'Hits on which you reach third base.',
    formula: 'One for each three-base hit',
    reading: 'Triples are rare, and take speed as well as power.',
  }),
  hr: defineCount('hr', {
    definition: 'Hits on which you round all the bases and score.',
    formula: 'One for each four-base hit',
    reading: 'Each one is also a hit, a run and at least one RBI.',
  }),
  rbi: defineCount('rbi', {
    definition: 'Runs that score because of your turn at the plate.',
    formula: 'One for each runner you bring home, yourself included on a home run',
    reading: 'It depends on teammates being on base, so it says less about you than OPS does.',
  }),
  r: defineCount('r', {
    definition: 'The times you cross home plate.',
    formula: 'One for each run you score',
    reading: 'It rewards getting on base and running well, and needs help from the next batters.',
  }),
  sb: defineCount('sb', {
    definition: 'Bases you take on your own while the pitch is thrown.',
    formula: 'One for each successful steal',
    reading: 'Moving up on a wild pitch or a passed ball isn’t a steal.',
  }),
  bb: defineCount('bb', {
    definition: 'Free trips to first base after four balls.',
    formula: 'One for each walk, intentional ones included',
    reading: 'Walks raise your OBP. Nearly as many walks as strikeouts shows a good eye.',
  }),
  ibb: defineCount('ibb', {
    definition: 'Walks that the other team gives you on purpose.',
    formula: 'One for each intentional walk, also counted in BB',
    reading: 'They count towards OBP, and are left out of wOBA.',
  }),
  hbp: defineCount('hbp', {
    definition: 'The times a pitch hits you and you take first base.',
    formula: 'One for each time you are hit',
    reading: 'Like a walk, it raises your OBP and isn’t an at-bat.',
  }),
  so: defineCount('so', {
    definition: 'At-bats that end on strike three, swinging or looking. Also written K.',
    formula: 'One for each strikeout',
    reading: 'Compare it with your plate appearances. The smaller the share, the more contact.',
  }),
  sf: defineCount('sf', {
    definition: 'Fly balls that are caught but let a runner score.',
    formula: 'One for each such fly ball',
    reading: 'It earns an RBI and isn’t an at-bat, but it does lower your OBP a little.',
  }),
  sh: defineCount('sh', {
    definition: 'Bunts that give up your out to move a runner along.',
    formula: 'One for each such bunt',
    reading: 'It changes neither your average nor your OBP.',
  }),
} satisfies Record<string, StatDefinition>;

export function listBattingStats(keys: readonly (keyof typeof BATTING_STATS)[]): StatDefinition[] {
  return keys.map(key => BATTING_STATS[key]);
}
