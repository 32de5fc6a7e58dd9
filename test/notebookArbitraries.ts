import fc from 'fast-check';
import { ANALYSIS_KINDS, FAILURE_REASONS } from '../src/analysis/types';
import { addDays } from '../src/calendar/calendarDate';
import { GAME_CATEGORIES, PITCHING_DECISIONS } from '../src/games/types';
import { DRILL_TYPES } from '../src/practice/types';
import { buildTrack, buildTrackedAnalysis } from './backupFiles';
import {
  buildBatting,
  buildGame,
  buildMessage,
  buildPastSeason,
  buildPitching,
  buildPitchingTotals,
  buildProfile,
  buildSession,
} from './builders';

const PROFILE_IDS = ['first', 'second'];
const EDGE_CASE_STRINGS = [
  '',
  '大谷 ⚾ 🧢',
  'José',
  `'); DROP TABLE games;--`,
  '"\\\n\t',
  'null',
  '007',
];

const generateText = (maxLength: number) =>
  fc.oneof(fc.constantFrom(...EDGE_CASE_STRINGS), fc.string({ maxLength }));
const generateCount = (min: number, max: number) => fc.integer({ min, max });
const generateRecords = (fields, build) =>
  fc.array(fc.record({ profileId: fc.constantFrom(...PROFILE_IDS), ...fields }).map(build), {
    maxLength: 5,
  });

const date = generateCount(0, 60_000).map(dayCount => addDays('1900-01-01', dayCount));
const category = fc.constantFrom(...GAME_CATEGORIES);
const batting = fc
  .record({
    ab: generateCount(5, 50),
    h: generateCount(1, 5),
    hr: generateCount(0, 1),
    bb: generateCount(0, 9),
  })
  .map(buildBatting);
const pitching = fc
  .record(
    {
      outs: generateCount(1, 299),
      er: generateCount(0, 99),
      decision: fc.constantFrom(...PITCHING_DECISIONS),
      pitchCount: generateCount(0, 299),
    },
    { requiredKeys: ['outs', 'er', 'decision'] },
  )
  .map(buildPitching);
const score = fc.oneof(
  fc.constant({ teamScore: null, oppScore: null }),
  fc.record({ teamScore: generateCount(0, 99), oppScore: generateCount(0, 99) }),
);
const lines = fc.oneof(
  fc.record({ batting, pitching: fc.option(pitching) }),
  fc.record({ batting: fc.constant(null), pitching }),
);
const item = fc.record({
  type: fc.constantFrom(...DRILL_TYPES),
  minutes: generateCount(1, 600),
  reps: fc.option(generateCount(1, 9999)),
  note: generateText(500),
});
const outcome = fc.oneof(
  fc.constant({ status: 'done' }),
  fc.constant({ status: 'cancelled', metrics: null }),
  fc
    .constantFrom(...FAILURE_REASONS)
    .map(failureReason => ({ status: 'failed', failureReason, metrics: null })),
);

const generateProfile = (id: string) =>
  fc
    .record({
      name: generateText(30).map(name => name.trim() || 'Riley'),
      heightCm: fc.double({ min: 100, max: 220, noNaN: true }),
      birthDate: fc.option(date),
    })
    .map(fields => buildProfile({ id, ...fields }));

function buildGeneratedAnalysis({ outcome, ...fields }) {
  const analysis = buildTrackedAnalysis({ ...fields, ...outcome });
  if (analysis.metrics && analysis.kind === 'pitch') analysis.metrics.swingSpeedKmh = null;
  return analysis;
}

/** Options for `createDevice`: two players with valid records of every kind. */
export const deviceOptionsArbitrary = fc
  .record({
    profiles: fc.tuple(...PROFILE_IDS.map(generateProfile)),
    games: generateRecords(
      { date, category, score, lines, opponent: generateText(40), note: generateText(2000) },
      ({ score, lines, ...fields }) => buildGame({ ...fields, ...score, ...lines }),
    ),
    pastSeasons: generateRecords(
      {
        year: generateCount(1900, 2026),
        category,
        batting,
        pitching: fc.option(
          fc
            .record({ outs: generateCount(0, 900), wins: generateCount(0, 1) })
            .map(buildPitchingTotals),
        ),
      },
      buildPastSeason,
    ),
    practiceSessions: generateRecords(
      { date, items: fc.array(item, { minLength: 1, maxLength: 3 }) },
      buildSession,
    ),
    formAnalyses: generateRecords(
      {
        outcome,
        kind: fc.constantFrom(...ANALYSIS_KINDS),
        slowMotionFactor: fc.constantFrom(1, 4, 8),
        range: fc.option(fc.constant({ startMs: 0, endMs: 66.7 })),
        crop: fc.option(fc.constant({ x: 0.1, y: 0, width: 0.5, height: 1 })),
      },
      buildGeneratedAnalysis,
    ),
    coachMessages: generateRecords(
      {
        role: fc.constantFrom('user', 'coach'),
        text: generateText(300),
        contextSummary: fc.option(generateText(300)),
      },
      buildMessage,
    ),
    settings: fc.record({ units: fc.constantFrom('metric', 'imperial') }),
    preferences: fc.record({
      theme: fc.constantFrom('system', 'light', 'dark'),
      activeProfileId: fc.constantFrom(...PROFILE_IDS),
    }),
  })
  .map(options => {
    const finishedAnalyses = options.formAnalyses.filter(({ status }) => status === 'done');
    return { ...options, tracks: new Map(finishedAnalyses.map(({ id }) => [id, buildTrack()])) };
  });
