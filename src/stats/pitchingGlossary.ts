import { PITCHING_LABELS } from '../games/fieldLabels';
import { OUTS_PER_INNING } from '../games/lines';
import type { PitchingTotals } from '../games/types';
import { formatInteger } from '../text/textFormat';
import { formatPitchingStats } from './pitchingStats';
import type { Explanation, StatDefinition } from './statDefinition';

function defineCount(field: keyof PitchingTotals, explanation: Explanation): StatDefinition {
  const { abbreviation, name } = PITCHING_LABELS[field];
  return {
    abbreviation,
    name,
    ...explanation,
    formatValue: ({ pitching }) => formatInteger(pitching[field]),
  };
}

/** "6⅔". A calculation needs the true fraction, since "6.2" would be read as a decimal. */
function formatInningsFraction(outCount: number): string {
  const fraction = ['', '⅓', '⅔'][outCount % OUTS_PER_INNING];
  return `${Math.floor(outCount / OUTS_PER_INNING) || (fraction ? '' : 0)}${fraction}`;
}

export const PITCHING_STATS = {
  era: {
    abbreviation: 'ERA',
    name: 'Earned run average',
    definition: 'The earned runs you allow per nine innings.',
    formula: '9 × ER ÷ IP',
    reading:
      'Lower is better: 3.00 means one earned run every three innings. It always uses nine innings, even if your games are shorter.',
    formatValue: ({ pitching }) => formatPitchingStats(pitching).era,
    formatCalculation: ({ pitching }) =>
      `9 × ${pitching.er} ÷ ${formatInningsFraction(pitching.outs)}`,
  },
  whip: {
    abbreviation: 'WHIP',
    name: 'Walks and hits per inning',
    definition: 'How many batters you put on base by a walk or a hit in an average inning.',
    formula: '(BB + H) ÷ IP',
    reading:
      'Lower is better. Near 1.00, you allow about one runner an inning, which is excellent.',
    formatValue: ({ pitching }) => formatPitchingStats(pitching).whip,
    formatCalculation: ({ pitching }) =>
      `(${pitching.bb} + ${pitching.h}) ÷ ${formatInningsFraction(pitching.outs)}`,
  },
  k9: {
    abbreviation: 'K/9',
    name: 'Strikeouts per nine innings',
    definition: 'How many batters you would strike out in nine innings.',
    formula: '9 × SO ÷ IP',
    reading: 'Higher is better. 9.00 is one strikeout an inning.',
    formatValue: ({ pitching }) => formatPitchingStats(pitching).k9,
    formatCalculation: ({ pitching }) =>
      `9 × ${pitching.so} ÷ ${formatInningsFraction(pitching.outs)}`,
  },
  bb9: {
    abbreviation: 'BB/9',
    name: 'Walks per nine innings',
    definition: 'How many batters you would walk in nine innings. It measures control.',
    formula: '9 × BB ÷ IP',
    reading: 'Lower is better. 3.00 is one walk every three innings.',
    formatValue: ({ pitching }) => formatPitchingStats(pitching).bb9,
    formatCalculation: ({ pitching }) =>
      `9 × ${pitching.bb} ÷ ${formatInningsFraction(pitching.outs)}`,
  },
  kbb: {
    abbreviation: 'K/BB',
    name: 'Strikeouts per walk',
    definition: 'How many batters you strike out for each one you walk.',
    formula: 'SO ÷ BB',
    reading: 'Higher is better, and 2.00 or more is solid. It shows a dash until your first walk.',
    formatValue: ({ pitching }) => formatPitchingStats(pitching).kbb,
    formatCalculation: ({ pitching }) => `${pitching.so} ÷ ${pitching.bb}`,
  },
  outs: {
    ...defineCount('outs', {
      definition: 'How long you pitched, counted in outs. Three outs make an inning.',
      formula: 'Outs ÷ 3',
      reading:
        'The digit after the point counts outs, not tenths: 6.2 is six innings and two outs.',
    }),
    formatValue: ({ pitching }) => formatPitchingStats(pitching).ip,
    formatCalculation: ({ pitching }) => `${pitching.outs} ÷ 3`,
  },
  record: {
    abbreviation: 'W–L',
    name: 'Win–loss record',
    definition: 'The wins and losses credited to you as the pitcher.',
    formula: 'Wins, then losses',
    reading: 'It depends on your team’s batting and fielding, so ERA and WHIP say more about you.',
    formatValue: ({ pitching }) => `${pitching.wins}–${pitching.losses}`,
  },
  appearances: defineCount('appearances', {
    definition: 'The games in which you pitched, however briefly.',
    formula: 'One for each game with a pitching line',
    reading: 'An outing counts even if you recorded no outs.',
  }),
  wins: defineCount('wins', {
    definition: 'Games in which your team took the lead for good while you were its pitcher.',
    formula: 'One for each W decision',
    reading:
      'Only one pitcher gets the win, and most leagues ask a starter for a minimum of innings.',
  }),
  losses: defineCount('losses', {
    definition: 'Games in which you allowed the run that put the other team ahead for good.',
    formula: 'One for each L decision',
    reading: 'You can pitch well and still take the loss.',
  }),
  saves: defineCount('saves', {
    definition: 'Close wins that you finished in relief without giving up the lead.',
    formula: 'One for each S decision',
    reading: 'You can’t get the win and the save in the same game.',
  }),
  h: defineCount('h', {
    definition: 'The hits that batters get against you.',
    formula: 'One for each hit, home runs included',
    reading: 'Fewer hits than innings is a good sign.',
  }),
  r: defineCount('r', {
    definition: 'All runs scored by batters who reached base against you.',
    formula: 'Earned runs + unearned runs',
    reading: 'A big gap between runs and earned runs points to errors in the field.',
  }),
  er: defineCount('er', {
    definition: 'Runs that score against you without the help of an error or a passed ball.',
    formula: 'R − unearned runs',
    reading: 'Only these count towards your ERA.',
  }),
  bb: defineCount('bb', {
    definition: 'The batters you walk.',
    formula: 'One for each walk',
    reading:
      'Every walk is a free runner, so throwing more strikes is the quickest way to improve.',
  }),
  so: defineCount('so', {
    definition: 'The batters you strike out. Also written K.',
    formula: 'One for each strikeout',
    reading: 'These are the outs that need no help from your fielders.',
  }),
  hbp: defineCount('hbp', {
    definition: 'The batters you hit with a pitch.',
    formula: 'One for each hit batter',
    reading: 'They reach base, but don’t count in WHIP.',
  }),
  hrAllowed: defineCount('hrAllowed', {
    definition: 'The home runs that batters hit against you.',
    formula: 'One for each home run, also counted in H',
    reading: 'Several in a short stretch can mean pitches left over the middle of the plate.',
  }),
} satisfies Record<string, StatDefinition>;

export function listPitchingStats(
  keys: readonly (keyof typeof PITCHING_STATS)[],
): StatDefinition[] {
  return keys.map(key => PITCHING_STATS[key]);
}
