import type { Game, GameCategory } from './types';

const MAX_SUGGESTION_COUNT = 6;

/** Returns each opponent once, ignoring case, in the order of `games`. */
export function listOpponents(games: Game[]): string[] {
  const opponentsByKey = new Map<string, string>();
  for (const { opponent } of games) {
    const key = opponent.toLowerCase();
    if (key !== '' && !opponentsByKey.has(key)) opponentsByKey.set(key, opponent);
  }
  return [...opponentsByKey.values()];
}

export function suggestOpponents(opponents: string[], typedText: string): string[] {
  const query = typedText.trim().toLowerCase();
  return opponents
    .filter(opponent => opponent !== typedText && opponent.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the category of the game that was entered last, whatever its date. */
export function getLastCategory(games: Game[]): GameCategory {
  const lastEntered = games.reduce<Game | null>(
    (latest, game) => (latest && latest.createdAt > game.createdAt ? latest : game),
    null,
  );
  return lastEntered?.category ?? 'sandlot';
}
