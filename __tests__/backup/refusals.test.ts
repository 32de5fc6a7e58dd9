import { EMPTY_PITCHING_LINE } from '../../src/games/lines';
import { parseBackup } from '../../src/storage/backup/parseBackup';
import { buildBackupText, buildExportedAnalysis, buildTrack } from '../../test/backupFiles';
import {
  buildBatting,
  buildGame,
  buildMessage,
  buildPastSeason,
  buildPitching,
  buildProfile,
  buildSession,
} from '../../test/builders';

const { poses } = buildTrack();
const { metrics } = buildExportedAnalysis();
const replaceLandmarks = landmarks => ({ poses: poses.map(({ t }) => ({ t, landmarks })) });

function getProblem(text: string) {
  try {
    parseBackup(text);
  } catch (error) {
    return error.detail;
  }
  throw new Error('parseBackup accepted the text.');
}

test('a refusal names the record and the field', () => {
  const games = [buildGame(), buildGame({ batting: buildBatting({ ab: 4, h: 5 }) })];

  expect(getProblem(buildBackupText({ games }))).toEqual({
    recordLabel: 'Game 2 (26 Sep 2026, Harbor Owls)',
    fieldLabel: 'Hits',
    message: 'Hits (5) can’t be more than at-bats (4).',
  });
});

test.each([
  ['an empty file', '', /incomplete/],
  ['a truncated file', buildBackupText().slice(0, -20), /incomplete/],
  ['a JSON list', '[]', /isn’t an Inningbook backup/],
  ['JSON null', 'null', /isn’t an Inningbook backup/],
  ['another format', buildBackupText({ format: 'other' }), /isn’t an Inningbook backup/],
  ['a newer version', buildBackupText({ schemaVersion: 2, games: 'new shape' }), /Update the app/],
  ['a file without players', buildBackupText({ profiles: [] }), /no players/],
])('%s is refused', (_, text, message) => {
  expect(getProblem(text).message).toMatch(message);
});

test.each([
  ['Version', { schemaVersion: 0 }],
  ['Games', { games: undefined }],
  ['Games › no. 1', { games: [null] }],
  ['Export date', { exportedAt: 'yesterday' }],
  ['Settings › theme', { settings: { theme: 'sepia' } }],
  ['Settings › units', { settings: { theme: 'dark', units: 'cubits' } }],
  ['Settings › current player', { settings: { theme: 'dark', activeProfileId: 'nobody' } }],
  ['ID', { games: [buildGame({ id: 'same' }), buildGame({ id: 'same' })] }],
  ['Name', { profiles: [buildProfile({ name: '  ' })] }],
  ['Height', { profiles: [buildProfile({ heightCm: 99 })] }],
  ['Birth date', { profiles: [buildProfile({ birthDate: '2014-02-30' })] }],
  ['Games', { pastSeasons: [buildPastSeason({ gameCount: 0 })] }],
  ['Drills', { practiceSessions: [buildSession({ items: [] })] }],
  ['Drills › no. 1 › minutes', { practiceSessions: [buildSession({ minutes: 601 })] }],
  ['Drills › no. 1 › type', { practiceSessions: [buildSession({ type: 'yoga' })] }],
  ['Role', { coachMessages: [buildMessage({ role: 'system' })] }],
  ['Text', { coachMessages: [buildMessage({ text: 'x'.repeat(100_001) })] }],
])('a fault in "%s" is refused (case %#)', (fieldLabel, overrides) => {
  expect(getProblem(buildBackupText(overrides))).toMatchObject({ fieldLabel });
});

test.each([
  ['ID', { id: '' }],
  ['Player', { profileId: 'nobody' }],
  ['Time added', { createdAt: '2026-02-30T10:00:00Z' }],
  ['Date', { date: '26/09/2026' }],
  ['Opponent', { opponent: 'x'.repeat(41) }],
  ['Opponent’s score', { oppScore: null }],
  ['Pitching', { pitching: undefined }],
  ['Batting and pitching', { batting: null }],
  ['Hits', { batting: buildBatting({ ab: 4, h: '2' }) }],
  ['Stolen bases', { batting: buildBatting({ ab: 4, sb: 1.5 }) }],
  ['Earned runs', { pitching: buildPitching({ er: 2, r: 1 }) }],
  ['Walks allowed', { pitching: { ...EMPTY_PITCHING_LINE, bb: -1 } }],
  ['Pitching › pitch count', { pitching: buildPitching({ outs: 3, pitchCount: 300 }) }],
])('a game with a fault in "%s" is refused', (fieldLabel, overrides) => {
  expect(getProblem(buildBackupText({ games: [buildGame(overrides)] }))).toMatchObject({
    fieldLabel,
  });
});

test.each([
  ['Width', { width: undefined }],
  ['Height', { height: 0 }],
  ['Time added', { createdAt: undefined }],
  ['Measurements', { metrics: null }],
  ['Measurements › peak frame', { metrics: { ...metrics, peakFrame: 3 } }],
  ['Trim › end', { range: { startMs: 50, endMs: 10 } }],
  ['Crop › width', { crop: { x: 0, y: 0, width: 0, height: 1 } }],
  ['Crop › height', { crop: { x: 0, y: 0.5, width: 1, height: 0.6 } }],
  ['Skeleton frames', { poses: [...poses].reverse() }],
  ['Frame times', { frameTimestampsMs: [0, 80, 40] }],
  ['Skeleton frames › no. 1 › joints', replaceLandmarks(poses[0].landmarks.slice(1))],
  [
    'Skeleton frames › no. 1 › joints',
    replaceLandmarks(Array(33).fill({ x: null, y: 0, score: 1 })),
  ],
])('an analysis with a fault in "%s" is refused (case %#)', (fieldLabel, overrides) => {
  const text = buildBackupText({ formAnalyses: [buildExportedAnalysis(overrides)] });

  expect(getProblem(text)).toMatchObject({ recordLabel: 'Clip 1', fieldLabel });
});

test('a number that overflows to infinity is refused', () => {
  const text = buildBackupText({ formAnalyses: [buildExportedAnalysis()] });

  expect(getProblem(text.replace('"fps":30', '"fps":1e999')).fieldLabel).toBe('Frame rate');
});
