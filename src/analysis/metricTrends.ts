import { isFinished, type FinishedAnalysis } from './analysisStatus';
import { ANALYSIS_KINDS, type AnalysisKind, type FormAnalysis } from './types';

/** `analyses` are oldest first. */
export type Trend = { kind: AnalysisKind; analyses: FinishedAnalysis[] };

const MIN_TREND_CLIP_COUNT = 3;

/** Returns a trend for each kind with enough finished clips. `analyses` are newest first. */
export function findTrends(analyses: readonly FormAnalysis[]): Trend[] {
  const oldestFirst = analyses.filter(isFinished).reverse();
  return ANALYSIS_KINDS.map(kind => ({
    kind,
    analyses: oldestFirst.filter(analysis => analysis.kind === kind),
  })).filter(trend => trend.analyses.length >= MIN_TREND_CLIP_COUNT);
}
