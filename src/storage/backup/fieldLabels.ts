import { BATTING_LABELS, PITCHING_LABELS, type FieldLabel } from '../../games/fieldLabels';

const LINE_LABELS: Record<string, Record<string, FieldLabel>> = {
  batting: BATTING_LABELS,
  pitching: PITCHING_LABELS,
};

/** The user's word for each other key of an export file, where it differs from the key. */
const KEY_LABELS: Record<string, string> = {
  schemaVersion: 'version',
  exportedAt: 'export date',
  profiles: 'players',
  pastSeasons: 'past seasons',
  practiceSessions: 'practice sessions',
  formAnalyses: 'clips',
  coachMessages: 'coach messages',
  activeProfileId: 'current player',
  id: 'ID',
  profileId: 'player',
  createdAt: 'time added',
  bats: 'batting hand',
  throws: 'throwing hand',
  heightCm: 'height',
  birthDate: 'birth date',
  teamScore: 'team score',
  oppScore: 'opponent’s score',
  lines: 'batting and pitching',
  gameCount: 'games',
  pitchCount: 'pitch count',
  items: 'drills',
  wristSide: 'wrist',
  slowMotionFactor: 'slow motion',
  range: 'trim',
  startMs: 'start',
  endMs: 'end',
  videoUri: 'video',
  thumbnailUri: 'thumbnail',
  sequenceUri: 'sequence photo',
  fps: 'frame rate',
  frameCount: 'frame count',
  frameTimestampsMs: 'frame times',
  failureReason: 'failure reason',
  poses: 'skeleton frames',
  t: 'time',
  landmarks: 'joints',
  metrics: 'measurements',
  maxTrunkTiltDeg: 'trunk tilt',
  maxHipShoulderSepDeg: 'hip–shoulder separation',
  swingSpeedKmh: 'swing speed',
  peakFrame: 'peak frame',
  contextSummary: 'what the coach saw',
};

/** "batting.h" gives "Hits", and "items.0.minutes" gives "Drills › no. 1 › minutes". */
export function describeFieldPath(path: string): string {
  const keys = path.split('.');
  const [lineKey = '', countKey = ''] = keys;
  const label =
    LINE_LABELS[lineKey]?.[countKey]?.name ??
    keys
      .map(key => (/^\d+$/.test(key) ? `no. ${Number(key) + 1}` : (KEY_LABELS[key] ?? key)))
      .join(' › ');
  return label.charAt(0).toUpperCase() + label.slice(1);
}
