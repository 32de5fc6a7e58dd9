import { useActiveProfile, useAppStore } from './useAppStore';

/** The active player's name when there are several, so that records do not go to the wrong one. */
export function usePlayerLabel(): string | undefined {
  const { name } = useActiveProfile();
  return useAppStore(state => state.profiles.length > 1) ? name : undefined;
}

export function usePlayerSubtitle(): string | undefined {
  const name = usePlayerLabel();
  return name && `For ${name}`;
}
