import { findInvalidDateError } from '../calendar/dateRules';
import type { RecordInput } from '../profiles/types';
import type { FieldErrors } from '../text/fieldErrors';
import { countCharacters, formatInteger } from '../text/textFormat';
import {
  describeCountRange,
  findBattingErrors,
  findPitchingErrors,
  isCountInRange,
  prefixErrors,
} from './lineRules';
import { isBattingFilled, isPitchingFilled } from './lines';
import type { BattingField, Game, PitchingField } from './types';

export const MAX_GAME_STAT_VALUE = 99;
export const MAX_PITCH_COUNT = 299;
const MAX_OPPONENT_LENGTH = 40;
const MAX_NOTE_LENGTH = 2000;
export const NO_LINE_MESSAGE = 'Add a batting line or a pitching line.';

export type GameInput = RecordInput<Game>;
export type GameErrors = FieldErrors<
  | 'date'
  | 'opponent'
  | 'teamScore'
  | 'oppScore'
  | 'note'
  | 'lines'
  | `batting.${BattingField}`
  | `pitching.${PitchingField | 'pitchCount'}`
>;

function findScoreErrors({ teamScore, oppScore }: GameInput): GameErrors {
  if (teamScore === null && oppScore === null) return {};
  const errors: GameErrors = {};
  const message = describeCountRange(MAX_GAME_STAT_VALUE);
  if (teamScore === null || !isCountInRange(teamScore, MAX_GAME_STAT_VALUE))
    errors.teamScore = message;
  if (oppScore === null || !isCountInRange(oppScore, MAX_GAME_STAT_VALUE))
    errors.oppScore = message;
  return errors;
}

/** The blocking rules for a stored game, shared by the form and the import. */
export function findGameErrors(game: GameInput): GameErrors {
  const { batting, pitching } = game;
  const errors: GameErrors = {
    ...findScoreErrors(game),
    ...(batting && prefixErrors('batting', findBattingErrors(batting, MAX_GAME_STAT_VALUE))),
    ...(pitching && prefixErrors('pitching', findPitchingErrors(pitching, MAX_GAME_STAT_VALUE))),
    ...findInvalidDateError(game.date),
  };
  if (countCharacters(game.opponent) > MAX_OPPONENT_LENGTH) {
    errors.opponent = `Keep the opponent to ${MAX_OPPONENT_LENGTH} characters.`;
  }
  if (countCharacters(game.note) > MAX_NOTE_LENGTH) {
    errors.note = `Keep the note to ${formatInteger(MAX_NOTE_LENGTH)} characters.`;
  }
  if (!isCountInRange(pitching?.pitchCount ?? 0, MAX_PITCH_COUNT)) {
    errors['pitching.pitchCount'] = describeCountRange(MAX_PITCH_COUNT);
  }
  if (!(batting && isBattingFilled(batting)) && !(pitching && isPitchingFilled(pitching))) {
    errors.lines = NO_LINE_MESSAGE;
  }
  return errors;
}
