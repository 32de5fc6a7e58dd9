export type GlossaryEntry = {
  name: string;
  abbreviation?: string;
  definition: string;
  formula: string;
  /** How to read the number: what it can and cannot tell. */
  reading: string;
};
