import { useMemo } from 'react';
import { resolveStatus } from '../../analysis/analysisStatus';
import type { FormAnalysis } from '../../analysis/types';
import { useAppStore } from '../../store/useAppStore';

/** Returns the active profile's analysis with its effective status, or `undefined` once it is deleted. */
export function useAnalysis(analysisId: string): FormAnalysis | undefined {
  const analyses = useAppStore(state => state.formAnalyses);
  const hasJob = useAppStore(state => analysisId in state.analysisProgress);
  const analysis = analyses.find(({ id }) => id === analysisId);
  return useMemo(() => analysis && resolveStatus(analysis, hasJob), [analysis, hasJob]);
}
