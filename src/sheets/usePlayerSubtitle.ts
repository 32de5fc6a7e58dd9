import { useActiveProfile, useAppStore } from '../store/useAppStore';

/** Names the player whom a form saves for, when there are several. */
export function usePlayerSubtitle(): string | undefined {
  const { name } = useActiveProfile();
  return useAppStore(state => state.profiles.length > 1) ? `For ${name}` : undefined;
}
