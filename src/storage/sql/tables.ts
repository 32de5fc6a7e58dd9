import type { FormAnalysis } from '../../analysis/types';
import type { CoachMessage } from '../../coach/types';
import type { Game, PastSeason } from '../../games/types';
import type { PracticeSession } from '../../practice/types';
import type { Profile } from '../../profiles/types';

export type Table<T> = {
  name: string;
  /** Each field of the record has a column of the same name, holding the value itself or its JSON. */
  columns: Record<keyof T & string, 'value' | 'json'>;
  /** Must match the comparator that the store keeps this collection sorted with. */
  orderBy: string;
};

const OLDEST_FIRST = 'createdAt, id';
const NEWEST_FIRST = 'createdAt DESC, id DESC';
const LATEST_DATE_FIRST = `date DESC, ${NEWEST_FIRST}`;
const RECORD_COLUMNS = { id: 'value', profileId: 'value', createdAt: 'value' } as const;

export const profilesTable: Table<Profile> = {
  name: 'profiles',
  orderBy: OLDEST_FIRST,
  columns: {
    id: 'value',
    createdAt: 'value',
    name: 'value',
    bats: 'value',
    throws: 'value',
    heightCm: 'value',
    role: 'value',
    birthDate: 'value',
  },
};

export const gamesTable: Table<Game> = {
  name: 'games',
  orderBy: LATEST_DATE_FIRST,
  columns: {
    ...RECORD_COLUMNS,
    date: 'value',
    opponent: 'value',
    category: 'value',
    teamScore: 'value',
    oppScore: 'value',
    batting: 'json',
    pitching: 'json',
    note: 'value',
  },
};

export const pastSeasonsTable: Table<PastSeason> = {
  name: 'pastSeasons',
  orderBy: NEWEST_FIRST,
  columns: {
    ...RECORD_COLUMNS,
    year: 'value',
    category: 'value',
    gameCount: 'value',
    batting: 'json',
    pitching: 'json',
  },
};

export const practiceSessionsTable: Table<PracticeSession> = {
  name: 'practiceSessions',
  orderBy: LATEST_DATE_FIRST,
  columns: { ...RECORD_COLUMNS, date: 'value', items: 'json', totalMinutes: 'value' },
};

export const formAnalysesTable: Table<FormAnalysis> = {
  name: 'formAnalyses',
  orderBy: NEWEST_FIRST,
  columns: {
    ...RECORD_COLUMNS,
    kind: 'value',
    heightCm: 'value',
    wristSide: 'value',
    slowMotionFactor: 'value',
    range: 'json',
    crop: 'json',
    videoUri: 'value',
    thumbnailUri: 'value',
    sequenceUri: 'value',
    width: 'value',
    height: 'value',
    fps: 'value',
    frameCount: 'value',
    status: 'value',
    failureReason: 'value',
    metrics: 'json',
  },
};

export const coachMessagesTable: Table<CoachMessage> = {
  name: 'coachMessages',
  orderBy: OLDEST_FIRST,
  columns: { ...RECORD_COLUMNS, role: 'value', text: 'value', contextSummary: 'value' },
};
