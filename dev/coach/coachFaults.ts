import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const COACH_FAULT_LABELS = {
  isDownloadStalled: 'Download stalls',
  isServerFailing: 'Model server answers 500',
  isDownloadCorrupt: 'Downloaded model is corrupt',
  isMemoryLow: 'Model fails to load',
  isAnswerFailing: 'Answers fail midway',
  isAnswerStalled: 'Answers stall',
};

export type CoachFault = keyof typeof COACH_FAULT_LABELS;

export const useCoachFaults = create<Record<CoachFault, boolean>>()(
  persist(
    (): Record<CoachFault, boolean> => ({
      isDownloadStalled: false,
      isServerFailing: false,
      isDownloadCorrupt: false,
      isMemoryLow: false,
      isAnswerFailing: false,
      isAnswerStalled: false,
    }),
    { name: 'preview.coachFaults' },
  ),
);
