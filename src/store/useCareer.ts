import { useMemo } from 'react';
import type { Career } from '../stats/totals';
import { useAppStore } from './useAppStore';

/** The active profile's games and past seasons. The result keeps its identity until either changes. */
export function useCareer(): Career {
  const games = useAppStore(state => state.games);
  const pastSeasons = useAppStore(state => state.pastSeasons);
  return useMemo(() => ({ games, pastSeasons }), [games, pastSeasons]);
}
