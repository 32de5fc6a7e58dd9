import { MIN_YEAR } from '../calendar/calendarDate';
import type { RecordInput } from '../profiles/types';
import type { FieldErrors } from '../text/fieldErrors';
import { NO_LINE_MESSAGE } from './gameRules';
import {
  describeCountRange,
  findBattingErrors,
  findPitchingErrors,
  isCountInRange,
  prefixErrors,
} from './lineRules';
import { isBattingFilled, isPitchingTotalsFilled } from './lines';
import {
  PITCHING_RECORD_FIELDS,
  type BattingField,
  type PastSeason,
  type PitchingRecordField,
  type PitchingTotals,
} from './types';

const MAX_SEASON_STAT_VALUE = 9999;
const MAX_SEASON_GAME_COUNT = 999;
const MAX_YEAR = 9999;

export type PastSeasonInput = RecordInput<PastSeason>;
export type PastSeasonField =
  'year' | 'gameCount' | `batting.${BattingField}` | `pitching.${keyof PitchingTotals}`;
export type PastSeasonErrors = FieldErrors<PastSeasonField | 'lines'>;

function findRecordErrors(
  pitching: PitchingTotals,
  gameCount: number,
): FieldErrors<PitchingRecordField> {
  const errors: FieldErrors<PitchingRecordField> = {};
  const { appearances, wins, losses, saves } = pitching;
  const decisionCount = wins + losses + saves;
  if (appearances === 0) {
    errors.appearances = 'Enter the number of games pitched.';
  } else if (appearances > gameCount) {
    errors.appearances = `Games pitched (${appearances}) can’t be more than games (${gameCount}).`;
  } else if (decisionCount > appearances) {
    errors.appearances = `Games pitched (${appearances}) must include every win, loss and save (${decisionCount}).`;
  }
  for (const field of PITCHING_RECORD_FIELDS) {
    if (!isCountInRange(pitching[field], MAX_SEASON_GAME_COUNT)) {
      errors[field] = describeCountRange(MAX_SEASON_GAME_COUNT);
    }
  }
  return errors;
}

/** The blocking rules for stored season totals, shared by the form and the import. */
export function findPastSeasonErrors(
  { year, gameCount, batting, pitching }: PastSeasonInput,
  maxYear = MAX_YEAR,
): PastSeasonErrors {
  const errors: PastSeasonErrors = {
    ...(batting && prefixErrors('batting', findBattingErrors(batting, MAX_SEASON_STAT_VALUE))),
    ...(pitching && prefixErrors('pitching', findPitchingErrors(pitching, MAX_SEASON_STAT_VALUE))),
    ...(pitching && prefixErrors('pitching', findRecordErrors(pitching, gameCount))),
  };
  if (!isCountInRange(year, maxYear) || year < MIN_YEAR) {
    errors.year = `Enter a year from ${MIN_YEAR} to ${maxYear}.`;
  }
  if (!isCountInRange(gameCount, MAX_SEASON_GAME_COUNT) || gameCount === 0) {
    errors.gameCount = `Enter 1 to ${MAX_SEASON_GAME_COUNT} games.`;
  }
  if (!(batting && isBattingFilled(batting)) && !(pitching && isPitchingTotalsFilled(pitching))) {
    errors.lines = NO_LINE_MESSAGE;
  }
  return errors;
}
