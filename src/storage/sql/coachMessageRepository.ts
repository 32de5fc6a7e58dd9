import type { CoachMessage } from '../../coach/types';
import type { Connection } from './connection';
import { upsertRecords } from './recordQueries';
import { coachMessagesTable } from './tables';

export type CoachMessageRepository = {
  save(message: CoachMessage): Promise<void>;
  removeByProfile(profileId: string): Promise<void>;
};

export function createCoachMessageRepository(connection: Connection): CoachMessageRepository {
  return {
    save: message =>
      connection.write(executor => upsertRecords(executor, coachMessagesTable, [message])),
    removeByProfile: profileId =>
      connection.write(executor =>
        executor.execute('DELETE FROM coachMessages WHERE profileId = ?', [profileId]),
      ),
  };
}
