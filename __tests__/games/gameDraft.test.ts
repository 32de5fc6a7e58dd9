import fc from 'fast-check';
import { createGameDraft, parseGameDraft, reduceGameDraft } from '../../src/games/gameDraft';
import { findBattingWarnings } from '../../src/games/lineRules';
import { buildBatting, buildGame, buildPitching } from '../../test/builders';
import {
  gameFieldsArbitrary,
  outcomeArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/gameArbitraries';

const TODAY = '2026-09-27';
const EMPTY_DRAFT = createGameDraft({ date: TODAY, category: 'sandlot' }, true);

const applyActions = (...actions) => actions.reduce(reduceGameDraft, EMPTY_DRAFT);
const applyOutcomes = outcomes =>
  applyActions(...outcomes.map(outcome => ({ type: 'addOutcome', outcome })));
const setPitching = (field, value) => ({ type: 'setPitching', field, value });
const parseGame = fields => parseGameDraft(createGameDraft(buildGame(fields), true), TODAY);

describe('outcome buttons', () => {
  const outcomesArbitrary = fc.array(outcomeArbitrary, { minLength: 1, maxLength: 20 });

  test.each([
    ['HR', { pa: 1, ab: 1, h: 1, hr: 1, r: 1, rbi: 1 }],
    ['SF', { pa: 1, sf: 1, rbi: 1 }],
    ['K', { pa: 1, ab: 1, so: 1 }],
  ])('%s adds its counts', (outcome, counts) => {
    expect(applyOutcomes([outcome]).batting).toEqual(buildBatting(counts));
  });

  test('any sequence gives a line without errors or warnings', () => {
    const property = fc.property(outcomesArbitrary, outcomes => {
      const { input, errors } = parseGameDraft(applyOutcomes(outcomes), TODAY);
      expect(input.batting.pa).toBe(outcomes.length);
      expect(errors).toEqual({});
      expect(findBattingWarnings(input.batting)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('undo restores the previous draft', () => {
    const property = fc.property(outcomesArbitrary, outcomes => {
      const draft = reduceGameDraft(applyOutcomes(outcomes), { type: 'undoOutcome' });
      expect(draft).toEqual(applyOutcomes(outcomes.slice(0, -1)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('undo never makes a count negative', () => {
    const draft = applyActions(
      { type: 'addOutcome', outcome: 'SF' },
      { type: 'setBatting', field: 'rbi', value: 0 },
      { type: 'undoOutcome' },
    );
    expect(draft.batting.rbi).toBe(0);
  });
});

describe('checks', () => {
  test.each([
    ['AB above PA', { batting: buildBatting({ pa: 3, ab: 4 }) }, 'batting.ab'],
    ['H above AB', { batting: buildBatting({ ab: 4, h: 5 }) }, 'batting.h'],
    ['extra-base hits above H', { batting: buildBatting({ ab: 4, h: 1, d2: 2 }) }, 'batting.h'],
    ['IBB above BB', { batting: buildBatting({ bb: 1, ibb: 2 }) }, 'batting.ibb'],
    ['ER above R', { pitching: buildPitching({ er: 2, r: 1 }) }, 'pitching.er'],
    ['a count above 99', { batting: buildBatting({ sb: 100 }) }, 'batting.sb'],
    ['a future date', { date: '2026-09-28' }, 'date'],
    ['an opponent of 41 characters', { opponent: 'x'.repeat(41) }, 'opponent'],
    ['no filled section', { batting: null }, 'lines'],
  ])('%s blocks on its field', (_name, fields, field) => {
    expect(Object.keys(parseGame(fields).errors)).toEqual([field]);
  });

  test.each([
    ['a pinch runner’s run', { batting: buildBatting({ r: 1 }) }],
    ['an outing without outs', { batting: null, pitching: buildPitching({ bb: 2 }) }],
    ['a decision alone', { batting: null, pitching: buildPitching({ decision: 'W' }) }],
    ['40 characters outside the Basic Multilingual Plane', { opponent: '𠮷'.repeat(40) }],
  ])('%s is valid', (_name, fields) => {
    expect(parseGame(fields).errors).toEqual({});
  });

  test('H + SO above AB warns', () => {
    expect(findBattingWarnings(buildBatting({ ab: 3, h: 2, so: 2 }))).toHaveLength(1);
  });

  test('a stored date in the future stays editable', () => {
    const game = buildGame({ date: '2026-09-28' });
    expect(parseGameDraft(createGameDraft(game, false), TODAY, game).errors).toEqual({});
  });

  test('three extra outs block', () => {
    const { errors } = parseGameDraft(applyActions(setPitching('extraOuts', 3)), TODAY);
    expect(errors['pitching.extraOuts']).toBe('Enter 0, 1 or 2 outs.');
  });
});

test('raising ER above R raises R', () => {
  expect(applyActions(setPitching('er', 5)).pitching.r).toBe(5);
});

test('correcting a typed ER takes back the rise of R', () => {
  const actions = [2, 22, 2].map(value => ({ ...setPitching('er', value), isTyped: true }));
  expect(applyActions(...actions).pitching.r).toBe(2);
});

test('stepping ER down leaves R alone', () => {
  expect(applyActions(setPitching('er', 1), setPitching('er', 0)).pitching.r).toBe(1);
});

test('lowering R below ER leaves ER alone', () => {
  expect(applyActions(setPitching('er', 5), setPitching('r', 2)).pitching.er).toBe(5);
});

test('touching one score sets the other to 0', () => {
  const draft = applyActions({ type: 'setScore', field: 'teamScore', value: 3 });
  expect(draft).toMatchObject({ teamScore: 3, oppScore: 0 });
});

test('an untouched score and an unfilled section are null', () => {
  const { input } = parseGameDraft(applyOutcomes(['1B']), TODAY);
  expect(input).toMatchObject({ teamScore: null, oppScore: null, pitching: null });
});

test('switching pitching off drops its counts', () => {
  const draft = applyActions(setPitching('so', 3), {
    type: 'update',
    changes: { isPitching: false },
  });
  expect(parseGameDraft(draft, TODAY).input.pitching).toBeNull();
});

test('opening a game and saving it changes nothing', () => {
  const property = fc.property(gameFieldsArbitrary, fields => {
    const game = { ...fields, opponent: fields.opponent.trim(), note: fields.note.trim() };
    expect(parseGame(game)).toEqual({ input: game, errors: {} });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
