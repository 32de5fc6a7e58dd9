import type { FieldErrors } from '../text/fieldErrors';
import { countCharacters } from '../text/textFormat';

/** A character costs up to four tokens, so any question still fits in the prompt's token limit. */
export const MAX_QUESTION_LENGTH = 250;

export const QUICK_PROMPTS = ['What should I practise?', 'What to focus on next game?'];

export function findQuestionErrors(text: string): FieldErrors<'text'> {
  if (text.trim() === '') return { text: 'Type a question.' };
  const excessCount = countCharacters(text.trim()) - MAX_QUESTION_LENGTH;
  return excessCount > 0
    ? { text: `Keep it to ${MAX_QUESTION_LENGTH} characters (${excessCount} too many).` }
    : {};
}
