import type { FormAnalysis, FormMetrics } from './types';

export type FinishedAnalysis = FormAnalysis & { metrics: FormMetrics };

export function isFinished(analysis: FormAnalysis): analysis is FinishedAnalysis {
  return analysis.status === 'done' && analysis.metrics !== null;
}

export function isInProgress({ status }: FormAnalysis): boolean {
  return status === 'queued' || status === 'running';
}

/** A row can stay in progress without a job, when a full disk prevents the write of its last status. */
export function resolveStatus(analysis: FormAnalysis, hasJob: boolean): FormAnalysis {
  if (hasJob || !isInProgress(analysis)) return analysis;
  return { ...analysis, status: 'failed', failureReason: 'interrupted' };
}

/** Returns the other finished analyses of the same kind, in the order of `analyses`. */
export function findComparableAnalyses(
  analyses: readonly FormAnalysis[],
  { id, kind }: FormAnalysis,
): FinishedAnalysis[] {
  return analyses.filter(isFinished).filter(other => other.kind === kind && other.id !== id);
}
