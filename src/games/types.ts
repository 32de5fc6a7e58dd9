import type { CalendarDate } from '../calendar/calendarDate';
import type { ProfileRecord } from '../profiles/types';

export const GAME_CATEGORIES = ['sandlot', 'youth', 'school', 'other'] as const;
export const PITCHING_DECISIONS = ['none', 'W', 'L', 'S'] as const;
// prettier-ignore
export const BATTING_FIELDS = [
  'pa', 'ab', 'h', 'd2', 'd3', 'hr', 'rbi', 'r', 'sb', 'bb', 'ibb', 'hbp', 'so', 'sf', 'sh',
] as const;
export const PITCHING_FIELDS = ['outs', 'h', 'r', 'er', 'bb', 'so', 'hbp', 'hrAllowed'] as const;
export const PITCHING_RECORD_FIELDS = ['appearances', 'wins', 'losses', 'saves'] as const;
export const PITCHING_TOTAL_FIELDS = [...PITCHING_RECORD_FIELDS, ...PITCHING_FIELDS] as const;

export type GameCategory = (typeof GAME_CATEGORIES)[number];
export type PitchingDecision = (typeof PITCHING_DECISIONS)[number];
export type BattingField = (typeof BATTING_FIELDS)[number];
export type PitchingField = (typeof PITCHING_FIELDS)[number];
export type PitchingRecordField = (typeof PITCHING_RECORD_FIELDS)[number];

export type BattingLine = Record<BattingField, number>;
export type PitchingCounts = Record<PitchingField, number>;
export type PitchingLine = PitchingCounts & { decision: PitchingDecision; pitchCount?: number };
/** Pitching over several games: the counts, the appearances and the W–L–S record. */
export type PitchingTotals = PitchingCounts & Record<PitchingRecordField, number>;

export type Game = ProfileRecord & {
  date: CalendarDate;
  opponent: string;
  category: GameCategory;
  /** Both scores are `null` when no score was entered. */
  teamScore: number | null;
  oppScore: number | null;
  batting: BattingLine | null;
  pitching: PitchingLine | null;
  note: string;
};

/** A season entered as totals. It adds to the games logged in the same year. */
export type PastSeason = ProfileRecord & {
  year: number;
  category: GameCategory;
  gameCount: number;
  batting: BattingLine | null;
  pitching: PitchingTotals | null;
};
