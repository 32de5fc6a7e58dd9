import { useOpenSheet } from '../components/sheet/sheetContexts';
import type { StatDefinition } from '../stats/statDefinition';
import type { StatTotals } from '../stats/totals';
import { GlossarySheet } from './GlossarySheet';

/** Returns the function that explains a stat, worked with `totals` under the heading `title`. */
export function useStatGlossary(totals: StatTotals, title: string): (stat: StatDefinition) => void {
  const openSheet = useOpenSheet();
  return stat => {
    const calculation = stat.formatCalculation?.(totals);
    const example = { title, calculation, value: stat.formatValue(totals) };
    openSheet(<GlossarySheet entry={stat} example={example} />);
  };
}
