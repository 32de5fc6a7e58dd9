import { findPracticeErrors, sumItemMinutes, type PracticeInput } from '../practice/practiceRules';
import type { PracticeSession } from '../practice/types';
import { compareLatestDateFirst, omitRecord, upsertRecord } from '../profiles/recordOrder';
import { createRecordService } from '../storage/services/recordService';
import { requireActiveProfile } from './profileSlice';
import type { SliceContext } from './types';
import { updateProfileRecords } from './updateProfileRecords';

export type PracticeSlice = {
  savePracticeSession(input: PracticeInput, existing?: PracticeSession): Promise<void>;
  deletePracticeSession(session: PracticeSession): Promise<void>;
};

export function createPracticeSlice(context: SliceContext): PracticeSlice {
  const { get, repositories, generateIdentity } = context;
  const service = createRecordService(
    repositories.practiceSessions,
    generateIdentity,
    findPracticeErrors,
  );

  return {
    async savePracticeSession({ date, items }, existing) {
      const input = { date, items, totalMinutes: sumItemMinutes(items) };
      const session = await service.save(requireActiveProfile(get()).id, input, existing);
      updateProfileRecords(context, session.profileId, ({ practiceSessions }) => ({
        practiceSessions: upsertRecord(practiceSessions, session, compareLatestDateFirst),
      }));
      get().trackEvent('practice_saved');
    },

    async deletePracticeSession(session) {
      await service.remove(session.id);
      updateProfileRecords(context, session.profileId, ({ practiceSessions }) => ({
        practiceSessions: omitRecord(practiceSessions, session.id),
      }));
    },
  };
}
