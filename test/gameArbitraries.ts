import fc from 'fast-check';
import { addDays } from '../src/calendar/calendarDate';
import { EMPTY_BATTING_LINE } from '../src/games/lines';
import { addOutcome, OUTCOMES } from '../src/games/outcomes';
import { GAME_CATEGORIES, PITCHING_DECISIONS } from '../src/games/types';

export const PROPERTY_OPTIONS = { seed: 20270110 };

export const outcomeArbitrary = fc.constantFrom(...Object.keys(OUTCOMES));

/** A consistent line of up to `maxPlateAppearances`. */
export const createBattingArbitrary = (maxPlateAppearances = 8) =>
  fc
    .array(outcomeArbitrary, { minLength: 1, maxLength: maxPlateAppearances, size: 'max' })
    .map(outcomes => outcomes.reduce(addOutcome, EMPTY_BATTING_LINE))
    .chain(line => fc.nat(line.bb).map(ibb => ({ ...line, ibb })));

export const pitchingArbitrary = fc
  .record({
    outs: fc.nat(27),
    h: fc.integer({ min: 1, max: 15 }),
    er: fc.nat(10),
    unearnedRuns: fc.nat(3),
    bb: fc.nat(8),
    hbp: fc.nat(3),
    so: fc.nat(15),
    hrAllowed: fc.nat(1),
    decision: fc.constantFrom(...PITCHING_DECISIONS),
  })
  .map(({ unearnedRuns, ...line }) => ({ ...line, r: line.er + unearnedRuns }));

export const gameFieldsArbitrary = fc
  .record({
    date: fc.nat(1500).map(dayCount => addDays('2022-01-01', dayCount)),
    opponent: fc.string({ unit: 'grapheme-composite', maxLength: 40 }),
    category: fc.constantFrom(...GAME_CATEGORIES),
    score: fc.option(fc.tuple(fc.nat(30), fc.nat(30))),
    batting: fc.option(createBattingArbitrary()),
    pitching: fc.option(pitchingArbitrary, { freq: 2 }),
    note: fc.string({ unit: 'grapheme', maxLength: 60 }),
  })
  .filter(({ batting, pitching }) => batting !== null || pitching !== null)
  .map(({ score, ...game }) => ({
    ...game,
    teamScore: score?.[0] ?? null,
    oppScore: score?.[1] ?? null,
  }));
