import type { CalendarDate } from '../calendar/calendarDate';
import { findFutureDateError } from '../calendar/dateRules';
import { findGameErrors, type GameErrors, type GameInput } from './gameRules';
import { isCountInRange } from './lineRules';
import {
  EMPTY_BATTING_LINE,
  EMPTY_PITCHING_LINE,
  isBattingFilled,
  isPitchingFilled,
  OUTS_PER_INNING,
} from './lines';
import { addOutcome, removeOutcome, type Outcome } from './outcomes';
import type { BattingField, BattingLine, Game, PitchingDecision, PitchingField } from './types';

/** Innings are entered as whole innings plus 0–2 outs. A `pitchCount` of 0 is not entered. */
export type PitchingDraftField =
  Exclude<PitchingField, 'outs'> | 'innings' | 'extraOuts' | 'pitchCount';

export type GameDraft = Omit<GameInput, 'batting' | 'pitching'> & {
  batting: BattingLine;
  /** The outcome buttons pressed so far, for undo. */
  outcomes: Outcome[];
  isPitching: boolean;
  pitching: Record<PitchingDraftField, number>;
  /** R, leaving out any rise caused by the text being typed into ER. */
  confirmedRuns: number;
  decision: PitchingDecision;
};

export type GameDraftErrors = GameErrors & { 'pitching.extraOuts'?: string };

type CountChange = { value: number; isTyped: boolean };

export type GameDraftAction =
  | { type: 'update'; changes: Partial<GameDraft> }
  | ({ type: 'setScore'; field: 'teamScore' | 'oppScore' } & CountChange)
  | ({ type: 'setBatting'; field: BattingField } & CountChange)
  | ({ type: 'setPitching'; field: PitchingDraftField } & CountChange)
  | { type: 'addOutcome'; outcome: Outcome }
  | { type: 'undoOutcome' };

type DraftSource = Pick<GameInput, 'date' | 'category'> & Partial<GameInput>;

export function createGameDraft(source: DraftSource, isPitching: boolean): GameDraft {
  const { outs, decision, pitchCount = 0, ...counts } = source.pitching ?? EMPTY_PITCHING_LINE;
  return {
    date: source.date,
    opponent: source.opponent ?? '',
    category: source.category,
    teamScore: source.teamScore ?? null,
    oppScore: source.oppScore ?? null,
    batting: source.batting ?? EMPTY_BATTING_LINE,
    outcomes: [],
    isPitching,
    pitching: {
      ...counts,
      innings: Math.floor(outs / OUTS_PER_INNING),
      extraOuts: outs % OUTS_PER_INNING,
      pitchCount,
    },
    confirmedRuns: counts.r,
    decision,
    note: source.note ?? '',
  };
}

/** Every earned run is a run, so ER raises R. No other count corrects itself. */
function setPitchingCount(
  draft: GameDraft,
  field: PitchingDraftField,
  value: number,
  isTyped: boolean,
): GameDraft {
  const pitching = { ...draft.pitching, [field]: value };
  if (field !== 'er' && field !== 'r') return { ...draft, pitching };
  // Correcting a typing error in ER, such as 22 for 2, must also take back the rise of R.
  const isTypingEarnedRuns = field === 'er' && isTyped;
  const runs = isTypingEarnedRuns ? draft.confirmedRuns : pitching.r;
  pitching.r = field === 'er' && value > runs ? value : runs;
  return { ...draft, pitching, confirmedRuns: isTypingEarnedRuns ? runs : pitching.r };
}

export function reduceGameDraft(draft: GameDraft, action: GameDraftAction): GameDraft {
  switch (action.type) {
    case 'update':
      return { ...draft, ...action.changes };
    case 'setScore':
      return {
        ...draft,
        teamScore: draft.teamScore ?? 0,
        oppScore: draft.oppScore ?? 0,
        [action.field]: action.value,
      };
    case 'setBatting':
      return { ...draft, batting: { ...draft.batting, [action.field]: action.value } };
    case 'setPitching':
      return setPitchingCount(draft, action.field, action.value, action.isTyped);
    case 'addOutcome':
      return {
        ...draft,
        batting: addOutcome(draft.batting, action.outcome),
        outcomes: [...draft.outcomes, action.outcome],
      };
    case 'undoOutcome': {
      const outcome = draft.outcomes.at(-1);
      if (!outcome) return draft;
      const outcomes = draft.outcomes.slice(0, -1);
      return { ...draft, batting: removeOutcome(draft.batting, outcome), outcomes };
    }
  }
}

/** `existing` is the game being edited. An unfilled section becomes `null`. */
export function parseGameDraft(
  draft: GameDraft,
  today: CalendarDate,
  existing?: Game,
): { input: GameInput; errors: GameDraftErrors } {
  const { innings, extraOuts, pitchCount, ...counts } = draft.pitching;
  const areExtraOutsValid = isCountInRange(extraOuts, OUTS_PER_INNING - 1);
  const pitching = {
    ...counts,
    outs: innings * OUTS_PER_INNING + (areExtraOutsValid ? extraOuts : 0),
    decision: draft.decision,
    ...(pitchCount !== 0 && { pitchCount }),
  };
  const input: GameInput = {
    date: draft.date,
    opponent: draft.opponent.trim(),
    category: draft.category,
    teamScore: draft.teamScore,
    oppScore: draft.oppScore,
    batting: isBattingFilled(draft.batting) ? draft.batting : null,
    pitching: draft.isPitching && isPitchingFilled(pitching) ? pitching : null,
    note: draft.note.trim(),
  };
  const errors: GameDraftErrors = {
    ...findGameErrors(input),
    ...findFutureDateError(draft.date, today, existing?.date),
  };
  if (draft.isPitching && !areExtraOutsValid)
    errors['pitching.extraOuts'] = 'Enter 0, 1 or 2 outs.';
  if (draft.isPitching && Number.isNaN(innings)) {
    errors['pitching.outs'] = 'Enter whole innings. For 6.2, enter 6 here and 2 outs.';
  }
  return { input, errors };
}
