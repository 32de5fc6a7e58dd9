/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** "2,340". `value` must be an integer. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function selectNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 game", "2,340 games" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatInteger(count)} ${selectNoun(count, singular, plural)}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
