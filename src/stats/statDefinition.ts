import type { GlossaryEntry } from '../text/glossaryEntry';
import type { StatTotals } from './totals';

/** A stat that the app shows: its glossary entry, and how its value follows from the totals. */
export type StatDefinition = GlossaryEntry & {
  abbreviation: string;
  formatValue(totals: StatTotals): string;
  /** The formula with the player's own numbers. Absent for a plain count. */
  formatCalculation?(totals: StatTotals): string;
};

export type Explanation = Pick<GlossaryEntry, 'definition' | 'formula' | 'reading'>;
