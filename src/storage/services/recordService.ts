import type { ProfileRecord, RecordInput } from '../../profiles/types';
import { assertNoErrors, type FieldErrors } from '../../text/fieldErrors';
import type { RecordIdentity } from '../recordIdentity';
import type { RecordRepository } from '../repository';

export type RecordService<T extends ProfileRecord> = {
  /** Validates and stores `input`: as a new record of `profileId`, or over `existing`. */
  save(profileId: string, input: RecordInput<T>, existing?: T): Promise<T>;
  remove(id: string): Promise<void>;
};

export function createRecordService<T extends ProfileRecord>(
  repository: RecordRepository<T>,
  generateIdentity: () => RecordIdentity,
  findErrors: (input: RecordInput<T>) => FieldErrors<string>,
): RecordService<T> {
  return {
    async save(profileId, input, existing) {
      assertNoErrors(findErrors(input));
      const record = { ...(existing ?? { ...generateIdentity(), profileId }), ...input } as T;
      await repository.save(record);
      return record;
    },
    remove: repository.remove,
  };
}
