import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const FAULT_LABELS = {
  isPermissionDenied: 'Photo permission denied',
  isOffline: 'Offline',
  isStorageFull: 'Storage full',
  isDatabaseUnavailable: 'Database fails to open',
};

export type Fault = keyof typeof FAULT_LABELS;

/** The panel's switches. They survive a reload, so that faults at launch can be tried. */
export const useFaults = create<Record<Fault, boolean>>()(
  persist(
    (): Record<Fault, boolean> => ({
      isPermissionDenied: false,
      isOffline: false,
      isStorageFull: false,
      isDatabaseUnavailable: false,
    }),
    { name: 'preview.faults' },
  ),
);
