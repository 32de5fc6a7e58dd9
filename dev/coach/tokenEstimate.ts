const PIECE_PATTERN = /<(?:start|end)_of_turn>| ?[A-Z]{2,}| ?[A-Za-z][a-z]*|[^]/gu;
const LETTERS_PER_WORD_TOKEN = 7;
const LETTERS_PER_ABBREVIATION_TOKEN = 2;
const BOS_TOKEN_COUNT = 1;

function countPieceTokens(piece: string): number {
  const letterCount = piece.trim().length;
  if (piece.endsWith('_of_turn>')) return 1;
  if (/[A-Z]{2}/.test(piece)) return Math.ceil(letterCount / LETTERS_PER_ABBREVIATION_TOKEN);
  if (/[A-Za-z]/.test(piece)) return Math.ceil(letterCount / LETTERS_PER_WORD_TOKEN);
  return new TextEncoder().encode(piece).length;
}

/**
 * A pessimistic stand-in for Gemma's tokenizer. Each digit, punctuation mark and space outside a
 * word costs a token, long words and abbreviations cost several, and other scripts one a byte.
 */
export function estimateTokenCount(text: string): number {
  const pieces = text.match(PIECE_PATTERN) ?? [];
  return pieces.reduce((sum, piece) => sum + countPieceTokens(piece), BOS_TOKEN_COUNT);
}
