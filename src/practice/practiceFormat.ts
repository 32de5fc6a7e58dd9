import { formatCount, formatInteger, joinDetails } from '../text/textFormat';
import { DRILL_LABELS } from './drillLabels';
import type { PracticeItem } from './types';

/** "1,250 min" */
export function formatMinutes(minutes: number): string {
  return `${formatInteger(minutes)} min`;
}

function describeItem({ type, minutes, reps }: PracticeItem): string {
  const repsText = reps ? `, ${formatCount(reps, 'rep')}` : '';
  return `${DRILL_LABELS[type]} ${minutes}${repsText}`;
}

/** "Tee 30, 100 reps · Throwing 15" */
export function describeItems(items: PracticeItem[]): string {
  return joinDetails(items.map(describeItem));
}
