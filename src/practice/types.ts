import type { CalendarDate } from '../calendar/calendarDate';
import type { ProfileRecord } from '../profiles/types';

export const DRILL_TYPES = [
  'swing',
  'tee',
  'batting',
  'throwing',
  'pitching',
  'fielding',
  'running',
  'strength',
  'other',
] as const;

export type DrillType = (typeof DRILL_TYPES)[number];

export type PracticeItem = {
  type: DrillType;
  minutes: number;
  reps: number | null;
  note: string;
};

export type PracticeSession = ProfileRecord & {
  date: CalendarDate;
  items: PracticeItem[];
  /** The sum of the items' minutes. */
  totalMinutes: number;
};
