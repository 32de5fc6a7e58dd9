import type { ProfileRecord } from '../profiles/types';

export const MESSAGE_ROLES = ['user', 'coach'] as const;

export type CoachMessage = ProfileRecord & {
  role: (typeof MESSAGE_ROLES)[number];
  text: string;
  contextSummary: string | null;
};
