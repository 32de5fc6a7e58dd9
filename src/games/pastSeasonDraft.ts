import { formatInnings } from '../stats/pitchingStats';
import { parseWholeNumber } from '../text/numberInput';
import { isBattingFilled, isPitchingTotalsFilled, OUTS_PER_INNING } from './lines';
import {
  findPastSeasonErrors,
  type PastSeasonErrors,
  type PastSeasonField,
  type PastSeasonInput,
} from './pastSeasonRules';
import {
  BATTING_FIELDS,
  PITCHING_TOTAL_FIELDS,
  type BattingLine,
  type GameCategory,
  type PastSeason,
  type PitchingTotals,
} from './types';

/** The season form as typed. An absent or blank count is 0, unless it follows from the others. */
export type PastSeasonDraft = Partial<Record<PastSeasonField, string>> & {
  category: GameCategory;
  isPitching: boolean;
};

/** Taken as 0 when blank, these would distort the career's rates. */
const FIELDS_REQUIRED_WITH_AT_BATS = ['batting.h'] as const;
const FIELDS_REQUIRED_WITH_INNINGS = [
  'pitching.h',
  'pitching.er',
  'pitching.bb',
  'pitching.so',
] as const;

export function createPastSeasonDraft(season: PastSeason): PastSeasonDraft {
  const { year, gameCount, category, batting, pitching } = season;
  const draft: PastSeasonDraft = {
    year: String(year),
    gameCount: String(gameCount),
    category,
    isPitching: pitching !== null,
  };
  if (batting) {
    for (const field of BATTING_FIELDS) draft[`batting.${field}`] = String(batting[field]);
  }
  if (pitching) {
    for (const field of PITCHING_TOTAL_FIELDS) draft[`pitching.${field}`] = String(pitching[field]);
    draft['pitching.outs'] = formatInnings(pitching.outs);
  }
  return draft;
}

const isBlank = (text = ''): boolean => text.trim() === '';
const parseCount = (text = ''): number => (isBlank(text) ? 0 : (parseWholeNumber(text) ?? NaN));

/** Parses innings as a scorer writes them: "42", "42.2" or "42,2". */
function parseOuts(text = ''): number {
  if (isBlank(text)) return 0;
  const match = /^(\d+)(?:[.,]([012]))?$/.exec(text.normalize('NFKC').trim());
  return match ? Number(match[1]) * OUTS_PER_INNING + Number(match[2] ?? 0) : NaN;
}

function parseBatting(draft: PastSeasonDraft): BattingLine | null {
  const entries = BATTING_FIELDS.map(field => [field, parseCount(draft[`batting.${field}`])]);
  const line: BattingLine = Object.fromEntries(entries);
  if (isBlank(draft['batting.pa'])) line.pa = line.ab + line.bb + line.hbp + line.sf + line.sh || 0;
  return isBattingFilled(line) ? line : null;
}

function parsePitching(draft: PastSeasonDraft): PitchingTotals | null {
  const entries = PITCHING_TOTAL_FIELDS.map(field => [
    field,
    (field === 'outs' ? parseOuts : parseCount)(draft[`pitching.${field}`]),
  ]);
  const totals: PitchingTotals = Object.fromEntries(entries);
  if (isBlank(draft['pitching.r'])) totals.r = totals.er || 0;
  return draft.isPitching && isPitchingTotalsFilled(totals) ? totals : null;
}

export function parsePastSeasonDraft(
  draft: PastSeasonDraft,
  maxYear: number,
): { input: PastSeasonInput; errors: PastSeasonErrors } {
  const input: PastSeasonInput = {
    year: parseCount(draft.year),
    gameCount: parseCount(draft.gameCount),
    category: draft.category,
    batting: parseBatting(draft),
    pitching: parsePitching(draft),
  };
  // A season without batting consists of the games pitched.
  if (input.pitching && !input.batting && isBlank(draft['pitching.appearances'])) {
    input.pitching.appearances = input.gameCount || 0;
  }
  const errors = findPastSeasonErrors(input, maxYear);
  const requiredFields = [
    ...(input.batting?.ab ? FIELDS_REQUIRED_WITH_AT_BATS : []),
    ...(input.pitching?.outs ? FIELDS_REQUIRED_WITH_INNINGS : []),
  ];
  for (const field of requiredFields) {
    if (isBlank(draft[field])) errors[field] = 'Enter this too, or 0 if there were none.';
  }
  if (Number.isNaN(input.pitching?.outs)) {
    errors['pitching.outs'] = 'Enter innings like 42, 42.1 or 42.2.';
  }
  return { input, errors };
}
