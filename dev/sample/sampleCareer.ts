import type { PoseTrack } from '../../src/analysis/types';
import { addDays, getYear, type CalendarDate } from '../../src/calendar/calendarDate';
import type { Game, PastSeason } from '../../src/games/types';
import type { Profile } from '../../src/profiles/types';
import { compareLatestDateFirst } from '../../src/profiles/recordOrder';
import type { Notebook } from '../../src/storage/sql/notebookRepository';
import { createRandom, type Random } from './random';
import { generateGame, generateSession } from './sampleRecords';

export type SampleData = { notebook: Notebook; tracks: Map<string, PoseTrack> };

export const SAMPLE_PROFILE_ID = 'riley';
const SIBLING_PROFILE_ID = 'sam';

function buildProfiles(today: CalendarDate): Profile[] {
  const year = getYear(today);
  return [
    {
      id: SAMPLE_PROFILE_ID,
      name: 'Riley',
      bats: 'R',
      throws: 'R',
      heightCm: 170,
      role: 'both',
      birthDate: `${year - 15}-01-02`,
      createdAt: `${year - 3}-03-01T12:00:00.000Z`,
    },
    {
      id: SIBLING_PROFILE_ID,
      name: 'Sam',
      bats: 'L',
      throws: 'R',
      heightCm: 138,
      role: 'batter',
      birthDate: null,
      createdAt: `${year - 1}-03-01T12:00:00.000Z`,
    },
  ];
}

/** Weekly games that end yesterday, with the same stretch of weeks in each earlier year. */
function generateSeasons(
  random: Random,
  profileId: string,
  today: CalendarDate,
  gameCounts: number[],
): Game[] {
  return gameCounts.flatMap((gameCount, yearsAgo) =>
    Array.from({ length: gameCount }, (_, weeksAgo) => {
      const date = addDays(today, -1 - 364 * yearsAgo - 7 * weeksAgo);
      const isPitching = profileId === SAMPLE_PROFILE_ID && weeksAgo % 3 === 0;
      return generateGame(random, { id: `${profileId}-${date}`, profileId, date }, isPitching);
    }),
  );
}

function buildPastSeason(year: number): PastSeason {
  return {
    id: 'riley-past-season',
    profileId: SAMPLE_PROFILE_ID,
    createdAt: `${year + 1}-03-01T12:00:00.000Z`,
    year,
    category: 'youth',
    gameCount: 14,
    // prettier-ignore
    batting: {
      pa: 47, ab: 40, h: 11, d2: 2, d3: 0, hr: 0, bb: 6, ibb: 0, hbp: 1, sf: 0, sh: 0,
      so: 12, rbi: 7, r: 9, sb: 3,
    },
    pitching: null,
  };
}

/** Two invented players, with dates relative to `today`. */
export function buildSampleCareer(today: CalendarDate): Notebook {
  const random = createRandom(27);
  const games = [
    ...generateSeasons(random, SAMPLE_PROFILE_ID, today, [18, 16, 14]),
    ...generateSeasons(random, SIBLING_PROFILE_ID, today, [6]),
  ].sort(compareLatestDateFirst);
  const practiceDates = Array.from({ length: 120 }, (_, daysAgo) =>
    addDays(today, -daysAgo),
  ).filter((_, daysAgo) => daysAgo < 4 || (daysAgo > 4 && random.nextFraction() < 0.5));
  return {
    profiles: buildProfiles(today),
    games: games.map(game =>
      game.date === addDays(today, -1) ? { ...game, note: 'Stayed back on the curve!' } : game,
    ),
    pastSeasons: [buildPastSeason(getYear(games.at(-1)?.date ?? today) - 1)],
    practiceSessions: practiceDates.map(date =>
      generateSession(random, { id: `practice-${date}`, profileId: SAMPLE_PROFILE_ID, date }),
    ),
    formAnalyses: [],
    coachMessages: [],
  };
}
