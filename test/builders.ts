import { EMPTY_BATTING_LINE, EMPTY_PITCHING_LINE, EMPTY_PITCHING_TOTALS } from '../src/games/lines';

export const PROFILE_ID = 'profile-1';
let recordCount = 0;

/** Each call gives a new id and a later `createdAt`. */
export function buildRecordFields() {
  recordCount += 1;
  return {
    id: `record-${recordCount}`,
    profileId: PROFILE_ID,
    createdAt: new Date(Date.UTC(2026, 0, 1, 0, 0, recordCount)).toISOString(),
  };
}

export function buildProfile(overrides = {}) {
  return {
    id: PROFILE_ID,
    name: 'Riley',
    bats: 'R',
    throws: 'R',
    heightCm: 170,
    role: 'both',
    birthDate: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** `pa` defaults to the sum of its parts. */
export function buildBatting(counts = {}) {
  const line = { ...EMPTY_BATTING_LINE, ...counts };
  return { ...line, pa: line.ab + line.bb + line.hbp + line.sf + line.sh, ...counts };
}

/** `r` defaults to `er`. */
export function buildPitching(counts = {}) {
  return { ...EMPTY_PITCHING_LINE, r: counts.er ?? 0, ...counts };
}

export function buildPitchingTotals(counts = {}) {
  return { ...EMPTY_PITCHING_TOTALS, appearances: 1, r: counts.er ?? 0, ...counts };
}

export function buildGame(overrides = {}) {
  return {
    ...buildRecordFields(),
    date: '2026-09-26',
    opponent: 'Harbor Owls',
    category: 'sandlot',
    teamScore: 7,
    oppScore: 4,
    batting: buildBatting({ ab: 4, h: 1 }),
    pitching: null,
    note: '',
    ...overrides,
  };
}

export function buildPastSeason(overrides = {}) {
  return {
    ...buildRecordFields(),
    year: 2020,
    category: 'sandlot',
    gameCount: 20,
    batting: buildBatting({ ab: 60, h: 18 }),
    pitching: null,
    ...overrides,
  };
}

export function buildSession({ minutes = 30, type = 'tee', ...overrides } = {}) {
  const items = overrides.items ?? [{ type, minutes, reps: null, note: '' }];
  return {
    ...buildRecordFields(),
    date: '2026-09-26',
    items,
    totalMinutes: items.reduce((total, item) => total + item.minutes, 0),
    ...overrides,
  };
}

export function buildAnalysis(overrides = {}) {
  return {
    ...buildRecordFields(),
    kind: 'swing',
    heightCm: 170,
    wristSide: 'left',
    slowMotionFactor: 1,
    range: null,
    crop: null,
    videoUri: null,
    thumbnailUri: null,
    sequenceUri: null,
    width: 1080,
    height: 1920,
    fps: 30,
    frameCount: 150,
    status: 'done',
    failureReason: null,
    metrics: { maxTrunkTiltDeg: 20, maxHipShoulderSepDeg: 30, swingSpeedKmh: 48, peakFrame: 75 },
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  return {
    ...buildRecordFields(),
    role: 'user',
    text: 'What should I practise?',
    contextSummary: null,
    ...overrides,
  };
}
