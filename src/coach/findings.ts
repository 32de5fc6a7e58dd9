import { selectSafeDrill, type Drill } from './drills';
import { GAME_RULES } from './gameFindings';
import { PRACTICE_RULES } from './practiceFindings';
import type { CoachContext } from './types';

/** `evidence` is one sentence that holds the finding's numbers. */
export type Finding = { evidence: string; drill: Drill };
export type FindingRule = (context: CoachContext) => Finding | null;

const MAX_FINDING_COUNT = 3;

/** Returns the most important findings, each with a different drill. */
export function computeFindings(context: CoachContext, mustRestArm: boolean): Finding[] {
  const findings: Finding[] = [];
  for (const rule of [...GAME_RULES, ...PRACTICE_RULES]) {
    const finding = rule(context);
    if (!finding) continue;
    const drill = selectSafeDrill(finding.drill, mustRestArm);
    if (!findings.some(other => other.drill === drill)) findings.push({ ...finding, drill });
  }
  return findings.slice(0, MAX_FINDING_COUNT);
}
