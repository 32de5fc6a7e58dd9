import type { BattingField, PitchingField, PitchingRecordField } from './types';

/** `shortName` fits under a stepper. `name` is spoken, and is unique across batting and pitching. */
export type FieldLabel = { abbreviation: string; shortName: string; name: string };

const createLabel = (abbreviation: string, shortName: string, name: string): FieldLabel => ({
  abbreviation,
  shortName,
  name,
});

export const BATTING_LABELS: Record<BattingField, FieldLabel> = {
  pa: createLabel('PA', 'Plate app.', 'Plate appearances'),
  ab: createLabel('AB', 'At-bats', 'At-bats'),
  h: createLabel('H', 'Hits', 'Hits'),
  d2: createLabel('2B', 'Doubles', 'Doubles'),
  d3: createLabel('3B', 'Triples', 'Triples'),
  hr: createLabel('HR', 'Home runs', 'Home runs'),
  rbi: createLabel('RBI', 'Batted in', 'Runs batted in'),
  r: createLabel('R', 'Runs', 'Runs'),
  sb: createLabel('SB', 'Steals', 'Stolen bases'),
  bb: createLabel('BB', 'Walks', 'Walks'),
  ibb: createLabel('IBB', 'Intentional', 'Intentional walks'),
  hbp: createLabel('HBP', 'Hit by pitch', 'Hit by pitch'),
  so: createLabel('SO', 'Strikeouts', 'Strikeouts'),
  sf: createLabel('SF', 'Sac flies', 'Sacrifice flies'),
  sh: createLabel('SH', 'Sac bunts', 'Sacrifice bunts'),
};

export const PITCHING_LABELS: Record<PitchingField | PitchingRecordField, FieldLabel> = {
  outs: createLabel('IP', 'Innings', 'Innings pitched'),
  h: createLabel('H', 'Hits', 'Hits allowed'),
  r: createLabel('R', 'Runs', 'Runs allowed'),
  er: createLabel('ER', 'Earned runs', 'Earned runs'),
  bb: createLabel('BB', 'Walks', 'Walks allowed'),
  so: createLabel('SO', 'Strikeouts', 'Strikeouts pitched'),
  hbp: createLabel('HBP', 'Hit batters', 'Hit batters'),
  hrAllowed: createLabel('HR', 'Home runs', 'Home runs allowed'),
  appearances: createLabel('G', 'Pitched in', 'Games pitched'),
  wins: createLabel('W', 'Wins', 'Wins'),
  losses: createLabel('L', 'Losses', 'Losses'),
  saves: createLabel('S', 'Saves', 'Saves'),
};

export function formatFieldLabel({ abbreviation, shortName }: FieldLabel): string {
  return `${abbreviation} · ${shortName}`;
}
