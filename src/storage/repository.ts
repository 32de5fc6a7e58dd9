import type { FormAnalysis } from '../analysis/types';
import type { CoachMessage } from '../coach/types';
import type { Game, PastSeason } from '../games/types';
import type { PracticeSession } from '../practice/types';
import type { Profile } from '../profiles/types';
import type { Settings } from '../settings/types';
import type { AnalysisRepository } from './sql/analysisRepository';
import type { CoachMessageRepository } from './sql/coachMessageRepository';
import type { NotebookRepository } from './sql/notebookRepository';

/** Coach messages are ordered oldest first, and the other collections latest first. */
export type ProfileRecords = {
  games: Game[];
  pastSeasons: PastSeason[];
  practiceSessions: PracticeSession[];
  formAnalyses: FormAnalysis[];
  coachMessages: CoachMessage[];
};

export const NO_RECORDS: ProfileRecords = {
  games: [],
  pastSeasons: [],
  practiceSessions: [],
  formAnalyses: [],
  coachMessages: [],
};

export type RecordRepository<T> = {
  /** Inserts `record`, or updates the stored record with its id. */
  save(record: T): Promise<void>;
  /** Also removes the records that refer to this one. */
  remove(id: string): Promise<void>;
};

export type Repositories = {
  notebook: NotebookRepository;
  profiles: RecordRepository<Profile>;
  games: RecordRepository<Game>;
  pastSeasons: RecordRepository<PastSeason>;
  practiceSessions: RecordRepository<PracticeSession>;
  formAnalyses: AnalysisRepository;
  coachMessages: CoachMessageRepository;
  settings: {
    load(): Promise<Settings>;
    save(changes: Partial<Settings>): Promise<void>;
  };
};
