import { formatShortDate } from '../calendar/dateFormat';
import { formatInnings } from '../stats/pitchingStats';
import { joinDetails } from '../text/textFormat';
import type { BattingLine, Game, GameCategory, PitchingDecision, PitchingLine } from './types';

export type GameResult = 'W' | 'L' | 'T';
type Score = Pick<Game, 'teamScore' | 'oppScore'>;

export const RESULT_LABELS: Record<GameResult, string> = { W: 'Win', L: 'Loss', T: 'Tie' };
export const DECISION_LABELS: Record<PitchingDecision, string> = {
  none: 'None',
  W: 'Win',
  L: 'Loss',
  S: 'Save',
};
export const CATEGORY_LABELS: Record<GameCategory, string> = {
  sandlot: 'Sandlot',
  youth: 'Youth',
  school: 'School',
  other: 'Other',
};

export function getGameResult({ teamScore, oppScore }: Score): GameResult | null {
  if (teamScore === null || oppScore === null) return null;
  if (teamScore === oppScore) return 'T';
  return teamScore > oppScore ? 'W' : 'L';
}

export function formatScore({ teamScore, oppScore }: Score): string | null {
  return teamScore === null ? null : `${teamScore}–${oppScore}`;
}

/** The opponent is optional. */
export function getGameTitle({ opponent, category }: Game): string {
  if (opponent !== '') return opponent;
  return category === 'other' ? 'Game' : `${CATEGORY_LABELS[category]} game`;
}

/** "2-for-4, 2B, BB, 2 RBI" */
export function formatBattingLine(line: BattingLine): string {
  const counts: [number, string][] = [
    [line.d2, '2B'],
    [line.d3, '3B'],
    [line.hr, 'HR'],
    [line.bb, 'BB'],
    [line.hbp, 'HBP'],
    [line.sf, 'SF'],
    [line.sh, 'SH'],
    [line.rbi, 'RBI'],
    [line.r, 'R'],
    [line.sb, 'SB'],
  ];
  const details = counts
    .filter(([count]) => count > 0)
    .map(([count, label]) => (count === 1 ? label : `${count} ${label}`));
  return [`${line.h}-for-${line.ab}`, ...details].join(', ');
}

/** "6.2 IP, 5 ER, 9 K" */
export function formatPitchingLine(line: PitchingLine): string {
  return `${formatInnings(line.outs)} IP, ${line.er} ER, ${line.so} K`;
}

/** A two-way line shortens its batting part to fit one row. */
export function formatPlayerLine({
  batting,
  pitching,
}: Pick<Game, 'batting' | 'pitching'>): string {
  const battingText =
    batting && (pitching ? `${batting.h}-for-${batting.ab}` : formatBattingLine(batting));
  return joinDetails([battingText, pitching && formatPitchingLine(pitching)]);
}

/** The game's row as one sentence, for screen readers. */
export function describeGame(game: Game): string {
  const result = getGameResult(game);
  const resultText = result ? `${RESULT_LABELS[result]} ${formatScore(game)}` : 'no score';
  return `${getGameTitle(game)}, ${formatShortDate(game.date)}, ${resultText}, ${formatPlayerLine(game)}`;
}

/** "10–8", or "3–1–1" with ties. `null` when no game has a score. */
export function formatTeamRecord(games: Game[]): string | null {
  const counts = { W: 0, L: 0, T: 0 };
  for (const game of games) {
    const result = getGameResult(game);
    if (result) counts[result] += 1;
  }
  if (counts.T > 0) return `${counts.W}–${counts.L}–${counts.T}`;
  return counts.W + counts.L > 0 ? `${counts.W}–${counts.L}` : null;
}
