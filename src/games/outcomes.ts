import type { BattingField, BattingLine } from './types';

/** Each outcome is one plate appearance, and adds 1 to each of its fields. */
export const OUTCOMES = {
  '1B': { name: 'single', fields: ['pa', 'ab', 'h'] },
  '2B': { name: 'double', fields: ['pa', 'ab', 'h', 'd2'] },
  '3B': { name: 'triple', fields: ['pa', 'ab', 'h', 'd3'] },
  HR: { name: 'home run', fields: ['pa', 'ab', 'h', 'hr', 'r', 'rbi'] },
  BB: { name: 'walk', fields: ['pa', 'bb'] },
  Out: { name: 'out', fields: ['pa', 'ab'] },
  K: { name: 'strikeout', fields: ['pa', 'ab', 'so'] },
  HBP: { name: 'hit by pitch', fields: ['pa', 'hbp'] },
  SF: { name: 'sacrifice fly', fields: ['pa', 'sf', 'rbi'] },
  SH: { name: 'sacrifice bunt', fields: ['pa', 'sh'] },
} satisfies Record<string, { name: string; fields: BattingField[] }>;

export type Outcome = keyof typeof OUTCOMES;

function shiftFields(line: BattingLine, outcome: Outcome, amount: number): BattingLine {
  const result = { ...line };
  for (const field of OUTCOMES[outcome].fields) result[field] = Math.max(0, line[field] + amount);
  return result;
}

export function addOutcome(line: BattingLine, outcome: Outcome): BattingLine {
  return shiftFields(line, outcome, 1);
}

/** Keeps the changes made with the steppers since the outcome was added. */
export function removeOutcome(line: BattingLine, outcome: Outcome): BattingLine {
  return shiftFields(line, outcome, -1);
}
