import { estimateTokenCount } from '../dev/coach/tokenEstimate';
import { addDays } from '../src/calendar/calendarDate';
import { buildContextSummary } from '../src/coach/contextSummary';
import { buildPrompt } from '../src/coach/prompt';
import { NO_RECORDS } from '../src/storage/repository';
import { buildBatting, buildGame, buildPitching, buildProfile, buildSession } from './builders';

/** A Sunday. */
export const TODAY = '2026-09-27';

export function buildContext(overrides = {}) {
  return { ...NO_RECORDS, profile: buildProfile(), today: TODAY, units: 'metric', ...overrides };
}

/** Each argument is `[gameCount, { batting, pitching }]`. The games are weekly, and the first is yesterday's. */
export function buildWeeklyGames(...groups) {
  return groups
    .flatMap(([gameCount, lines]) => Array(gameCount).fill(lines))
    .map(({ batting, pitching }, index) =>
      buildGame({
        date: addDays(TODAY, -1 - 7 * index),
        batting: batting ? buildBatting(batting) : null,
        pitching: pitching ? buildPitching(pitching) : null,
      }),
    );
}

export function buildSessions(daysAgoList, fields) {
  return daysAgoList.map(daysAgo => buildSession({ date: addDays(TODAY, -daysAgo), ...fields }));
}

export function buildTestPrompt(context, question = 'What to focus on next game?', exchanges = []) {
  const input = { summary: buildContextSummary(context), exchanges, question };
  return buildPrompt(input, async prompt => estimateTokenCount(prompt));
}
