import type { DrillType } from './types';

export const DRILL_LABELS: Record<DrillType, string> = {
  swing: 'Swings',
  tee: 'Tee',
  batting: 'Batting',
  throwing: 'Throwing',
  pitching: 'Pitching',
  fielding: 'Fielding',
  running: 'Running',
  strength: 'Strength',
  other: 'Other',
};
