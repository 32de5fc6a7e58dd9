import type { PlayerRole } from '../profiles/types';
import type { StatTotals } from './totals';

export type Discipline = 'batting' | 'pitching';

export function countGames(totals: StatTotals, discipline: Discipline): number {
  return discipline === 'batting' ? totals.battingGameCount : totals.pitching.appearances;
}

/** Returns what to show, in the order of the role: the role's own disciplines, and any with records. */
export function listDisciplines(role: PlayerRole, totals: StatTotals): Discipline[] {
  const isShown = {
    batting: role !== 'pitcher' || countGames(totals, 'batting') > 0,
    pitching: role !== 'batter' || countGames(totals, 'pitching') > 0,
  };
  const order: Discipline[] =
    role === 'pitcher' ? ['pitching', 'batting'] : ['batting', 'pitching'];
  return order.filter(discipline => isShown[discipline]);
}
