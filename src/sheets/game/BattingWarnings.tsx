import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { findBattingWarnings } from '../../games/lineRules';
import type { BattingLine } from '../../games/types';

export function BattingWarnings({ line }: { line: BattingLine | null }): ReactElement | null {
  const warnings = line ? findBattingWarnings(line) : [];
  if (warnings.length === 0) return null;
  return <Notice tone="warning" message={`${warnings.join(' ')} You can still save.`} />;
}
