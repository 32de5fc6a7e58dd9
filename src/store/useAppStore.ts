import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Profile } from '../profiles/types';
import { requireActiveProfile } from './profileSlice';
import type { AppState, AppStore } from './types';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore<T>(selector: (state: AppState) => T): T {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore was called outside AppStoreContext.');
  return useStore(store, selector);
}

/** For screens and sheets after onboarding, which are mounted only while a profile is active. */
export function useActiveProfile(): Profile {
  return useAppStore(requireActiveProfile);
}
