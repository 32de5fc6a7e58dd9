import { DRILL_TYPES, type PracticeItem, type PracticeSession } from './types';

const DEFAULT_MINUTES = 30;

/** Returns a new item, with the first drill that `existingItems` do not have yet. */
export function createItem(existingItems: PracticeItem[]): PracticeItem {
  const unusedType = DRILL_TYPES.find(type => existingItems.every(item => item.type !== type));
  return { type: unusedType ?? 'other', minutes: DEFAULT_MINUTES, reps: null, note: '' };
}

/** Notes describe one day, so they are not repeated. */
export function repeatItems(session: PracticeSession): PracticeItem[] {
  return session.items.map(item => ({ ...item, note: '' }));
}
