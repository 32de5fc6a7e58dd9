import {
  EMPTY_BATTING_LINE,
  EMPTY_PITCHING_LINE,
  EMPTY_PITCHING_TOTALS,
} from '../../src/games/lines';
import { parseBackup } from '../../src/storage/backup/parseBackup';
import {
  buildBackupJson,
  buildExportedAnalysis,
  buildTrack,
  parseBackupWith,
} from '../../test/backupFiles';
import {
  buildGame,
  buildMessage,
  buildPastSeason,
  buildPitching,
  buildProfile,
  buildSession,
} from '../../test/builders';

const parseGame = overrides => parseBackupWith({ games: [buildGame(overrides)] }).notebook.games[0];
const parseAnalysis = overrides =>
  parseBackupWith({ formAnalyses: [buildExportedAnalysis(overrides)] }).notebook.formAnalyses[0];

describe('a file re-saved by an editor reads the same', () => {
  const json = buildBackupJson({
    games: [buildGame({ opponent: '大谷 José', pitching: buildPitching({ outs: 3 }) })],
    pastSeasons: [buildPastSeason()],
    practiceSessions: [buildSession()],
    coachMessages: [buildMessage()],
  });
  const text = JSON.stringify(json);
  const mapObjects = transform =>
    JSON.stringify(json, (_, value) => (value?.constructor === Object ? transform(value) : value));

  test.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['indentation and CRLF', JSON.stringify(json, null, '\t').replaceAll('\n', '\r\n')],
    ['reversed keys', mapObjects(object => Object.fromEntries(Object.entries(object).reverse()))],
    ['unknown keys', mapObjects(object => ({ ...object, comment: 'added' }))],
  ])('with %s', (_, variantText) => {
    expect(parseBackup(variantText)).toEqual(parseBackup(text));
  });
});

test('a file without past seasons, birth dates or units gets their defaults', () => {
  const { notebook, settings } = parseBackupWith({
    profiles: [buildProfile({ birthDate: undefined })],
  });

  expect(notebook).toMatchObject({ pastSeasons: [], profiles: [{ birthDate: null }] });
  expect(settings.units).toBe('metric');
});

test('a future date and a PA sum mismatch are accepted', () => {
  const game = { date: '2999-01-01', batting: { ...EMPTY_BATTING_LINE, pa: 4, ab: 3, h: 1 } };

  expect(parseGame(game)).toMatchObject(game);
});

test('an unfilled game line reads as null', () => {
  expect(parseGame({ pitching: EMPTY_PITCHING_LINE }).pitching).toBeNull();
  expect(
    parseGame({ batting: EMPTY_BATTING_LINE, pitching: buildPitching({ outs: 1 }) }).batting,
  ).toBeNull();
});

test('unfilled season totals read as null', () => {
  const { notebook } = parseBackupWith({
    pastSeasons: [buildPastSeason({ pitching: EMPTY_PITCHING_TOTALS })],
  });

  expect(notebook.pastSeasons[0].pitching).toBeNull();
});

test.each(['2026-06-06T20:00+09:00', '2026-06-06T20:00:00+0900', '2026-06-06 11:00:00Z'])(
  'creation time %s is normalised to UTC with milliseconds',
  createdAt => {
    expect(parseGame({ createdAt }).createdAt).toBe('2026-06-06T11:00:00.000Z');
  },
);

test('a NUL or an unpaired surrogate is dropped, and the text around it is kept', () => {
  expect(parseGame({ note: 'Hit\0 one\ud83e out 🧢' }).note).toBe('Hit one out 🧢');
});

test('the minutes of a session are summed from its items', () => {
  const { notebook } = parseBackupWith({
    practiceSessions: [buildSession({ minutes: 45, totalMinutes: 1 })],
  });

  expect(notebook.practiceSessions[0].totalMinutes).toBe(45);
});

test.each(['queued', 'running'])('a %s analysis reads as interrupted', status => {
  expect(parseAnalysis({ status })).toMatchObject({
    status: 'failed',
    failureReason: 'interrupted',
    metrics: null,
  });
});

test.each([
  '../inningbook.sqlite',
  '/etc/hosts',
  'file:///clip.mp4',
  'a/../../b',
  '..',
  'a\\b',
  '%2e%2e',
])('media path %s reads as no file', path => {
  const analysis = parseAnalysis({ videoUri: path, thumbnailUri: path, sequenceUri: path });

  expect(analysis).toMatchObject({ videoUri: null, thumbnailUri: null, sequenceUri: null });
});

test('an analysis without options gets those of its player', () => {
  const { notebook } = parseBackupWith({
    profiles: [buildProfile({ bats: 'L', heightCm: 150 })],
    formAnalyses: [
      buildExportedAnalysis({
        heightCm: undefined,
        wristSide: undefined,
        slowMotionFactor: undefined,
      }),
    ],
  });

  expect(notebook.formAnalyses[0]).toMatchObject({
    heightCm: 150,
    wristSide: 'right',
    slowMotionFactor: 1,
  });
});

test('an analysis without frame times gets the times of its poses', () => {
  const analysis = buildExportedAnalysis({ frameTimestampsMs: undefined });

  const { tracksByAnalysisId } = parseBackupWith({ formAnalyses: [analysis] });
  expect(tracksByAnalysisId.get(analysis.id)).toEqual(buildTrack());
});
