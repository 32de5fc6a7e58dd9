import type { CalendarDate } from '../calendar/calendarDate';

type CreatedRecord = { id: string; createdAt: string };
type DatedRecord = CreatedRecord & { date: CalendarDate };

const compareText = (left: string, right: string): number =>
  Number(left > right) - Number(left < right);

export function compareOldestFirst(left: CreatedRecord, right: CreatedRecord): number {
  return compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);
}

export function compareNewestFirst(left: CreatedRecord, right: CreatedRecord): number {
  return compareOldestFirst(right, left);
}

export function compareLatestDateFirst(left: DatedRecord, right: DatedRecord): number {
  return compareText(right.date, left.date) || compareNewestFirst(left, right);
}

export function omitRecord<T extends { id: string }>(records: T[], id: string): T[] {
  return records.filter(record => record.id !== id);
}

/** Returns a copy of the sorted `records` in which `record` is inserted, or replaces its old version. */
export function upsertRecord<T extends { id: string }>(
  records: T[],
  record: T,
  compare: (left: T, right: T) => number,
): T[] {
  const result = omitRecord(records, record.id);
  const index = result.findIndex(other => compare(record, other) < 0);
  result.splice(index === -1 ? result.length : index, 0, record);
  return result;
}
