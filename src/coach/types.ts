import type { FormAnalysis } from '../analysis/types';
import type { CalendarDate } from '../calendar/calendarDate';
import type { PracticeSession } from '../practice/types';
import type { Profile, ProfileRecord } from '../profiles/types';
import type { UnitSystem } from '../settings/types';
import type { Career } from '../stats/totals';

export const MESSAGE_ROLES = ['user', 'coach'] as const;

export type CoachMessage = ProfileRecord & {
  role: (typeof MESSAGE_ROLES)[number];
  text: string;
  contextSummary: string | null;
};

/** The inputs of a context summary. The record collections are ordered latest first. */
export type CoachContext = Career & {
  profile: Profile;
  practiceSessions: PracticeSession[];
  formAnalyses: FormAnalysis[];
  today: CalendarDate;
  units: UnitSystem;
};
