import { MESSAGE_ROLES, type CoachMessage } from '../../coach/types';
import { findGameErrors, type GameInput } from '../../games/gameRules';
import { isBattingFilled, isPitchingFilled, isPitchingTotalsFilled } from '../../games/lines';
import { findPastSeasonErrors, type PastSeasonInput } from '../../games/pastSeasonRules';
import {
  BATTING_FIELDS,
  GAME_CATEGORIES,
  PITCHING_DECISIONS,
  PITCHING_FIELDS,
  PITCHING_TOTAL_FIELDS,
  type BattingLine,
  type PitchingLine,
  type PitchingTotals,
} from '../../games/types';
import { findPracticeErrors, sumItemMinutes } from '../../practice/practiceRules';
import { DRILL_TYPES, type PracticeSession } from '../../practice/types';
import { findProfileErrors } from '../../profiles/profileRules';
import {
  BATTING_HANDS,
  PLAYER_ROLES,
  THROWING_HANDS,
  type ProfileInput,
  type RecordInput,
} from '../../profiles/types';
import type { FieldReader } from './FieldReader';

export function readProfile(fields: FieldReader): ProfileInput {
  const profile = {
    name: fields.readText('name').trim(),
    bats: fields.readChoice('bats', BATTING_HANDS),
    throws: fields.readChoice('throws', THROWING_HANDS),
    heightCm: fields.readNumber('heightCm'),
    role: fields.readChoice('role', PLAYER_ROLES),
    birthDate: fields.hasValue('birthDate') ? fields.readDate('birthDate') : null,
  };
  fields.assertRules(findProfileErrors(profile));
  return profile;
}

function readBattingLine(fields: FieldReader): BattingLine {
  return fields.readNumbers(BATTING_FIELDS);
}

function readPitchingLine(fields: FieldReader): PitchingLine {
  return {
    ...fields.readNumbers(PITCHING_FIELDS),
    decision: fields.readChoice('decision', PITCHING_DECISIONS),
    ...(fields.hasValue('pitchCount') && { pitchCount: fields.readNumber('pitchCount') }),
  };
}

function readPitchingTotals(fields: FieldReader): PitchingTotals {
  return fields.readNumbers(PITCHING_TOTAL_FIELDS);
}

function dropUnfilledLine<T>(line: T | null, isFilled: (line: T) => boolean): T | null {
  return line !== null && isFilled(line) ? line : null;
}

export function readGame(fields: FieldReader): GameInput {
  const game = {
    date: fields.readDate('date'),
    opponent: fields.readText('opponent'),
    category: fields.readChoice('category', GAME_CATEGORIES),
    teamScore: fields.isNull('teamScore') ? null : fields.readNumber('teamScore'),
    oppScore: fields.isNull('oppScore') ? null : fields.readNumber('oppScore'),
    batting: fields.isNull('batting') ? null : readBattingLine(fields.readObject('batting')),
    pitching: fields.isNull('pitching') ? null : readPitchingLine(fields.readObject('pitching')),
    note: fields.readText('note'),
  };
  fields.assertRules(findGameErrors(game));
  return {
    ...game,
    batting: dropUnfilledLine(game.batting, isBattingFilled),
    pitching: dropUnfilledLine(game.pitching, isPitchingFilled),
  };
}

export function readPastSeason(fields: FieldReader): PastSeasonInput {
  const pitching = fields.isNull('pitching')
    ? null
    : readPitchingTotals(fields.readObject('pitching'));
  const season = {
    year: fields.readNumber('year'),
    category: fields.readChoice('category', GAME_CATEGORIES),
    gameCount: fields.readNumber('gameCount'),
    batting: fields.isNull('batting') ? null : readBattingLine(fields.readObject('batting')),
    // The rules refuse totals without an appearance, so all-zero totals are dropped first.
    pitching: dropUnfilledLine(pitching, isPitchingTotalsFilled),
  };
  fields.assertRules(findPastSeasonErrors(season));
  return { ...season, batting: dropUnfilledLine(season.batting, isBattingFilled) };
}

export function readPracticeSession(fields: FieldReader): RecordInput<PracticeSession> {
  const date = fields.readDate('date');
  const items = fields.readObjects('items').map(item => ({
    type: item.readChoice('type', DRILL_TYPES),
    minutes: item.readNumber('minutes'),
    reps: item.isNull('reps') ? null : item.readNumber('reps'),
    note: item.readText('note'),
  }));
  fields.assertRules(findPracticeErrors({ date, items }));
  return { date, items, totalMinutes: sumItemMinutes(items) };
}

export function readCoachMessage(fields: FieldReader): RecordInput<CoachMessage> {
  return {
    role: fields.readChoice('role', MESSAGE_ROLES),
    text: fields.readText('text'),
    contextSummary: fields.isNull('contextSummary') ? null : fields.readText('contextSummary'),
  };
}
