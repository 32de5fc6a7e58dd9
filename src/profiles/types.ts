import type { CalendarDate } from '../calendar/calendarDate';

export const BATTING_HANDS = ['R', 'L', 'S'] as const;
export const THROWING_HANDS = ['R', 'L'] as const;
export const PLAYER_ROLES = ['batter', 'pitcher', 'both'] as const;

export type BattingHand = (typeof BATTING_HANDS)[number];
export type ThrowingHand = (typeof THROWING_HANDS)[number];
export type PlayerRole = (typeof PLAYER_ROLES)[number];

export type Profile = {
  id: string;
  name: string;
  bats: BattingHand;
  throws: ThrowingHand;
  heightCm: number;
  role: PlayerRole;
  birthDate: CalendarDate | null;
  createdAt: string;
};

export type ProfileInput = Omit<Profile, 'id' | 'createdAt'>;

/** The fields shared by every record that belongs to a profile. */
export type ProfileRecord = {
  id: string;
  profileId: string;
  /** ISO instant. Orders the records of one date, and does not change on edit. */
  createdAt: string;
};

/** The fields of a record that the user enters. */
export type RecordInput<T extends ProfileRecord> = Omit<T, keyof ProfileRecord>;
