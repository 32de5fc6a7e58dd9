import type { ContextSummary } from './contextSummary';
import { formatSummary } from './summaryText';
import type { CoachMessage } from './types';

export const PROMPT_TOKEN_LIMIT = 1500;
export const MAX_ANSWER_TOKEN_COUNT = 300;

const MAX_EXCHANGE_COUNT = 3;
/** Older answers quote outdated numbers, and would have to be read again by an engine with no cache. */
const MAX_EXCHANGE_AGE_MS = 60 * 60_000;

/** Identical in every prompt and placed first, so that the engine's prefix cache covers it. */
const INSTRUCTIONS = [
  'You are a kind baseball coach. The reader may be a child, so use simple words.',
  'Answer in under 90 words. Quote only the numbers below and never calculate.',
  'Recommend the drills below as a numbered list with bold names.',
  'If they mention pain or injury, tell them to stop and see a parent or doctor.',
  'Talk only about baseball.',
].join(' ');

type Exchange = { question: string; answer: string };
type PromptInput = { summary: ContextSummary; exchanges: Exchange[]; question: string };
type CoachPrompt = { prompt: string; contextSummary: string };

const BRACKET_SUBSTITUTES: Record<string, string> = { '<': '‹', '>': '›', '[': '(', ']': ')' };

/** Every special token of Gemma is bracketed, and the engine parses them anywhere in the prompt. */
function escapeControlTokens(text: string): string {
  return text.replace(/[<>[\]]/g, bracket => BRACKET_SUBSTITUTES[bracket] ?? '');
}

/** Gemma has no system role, so the instructions and the summary open the first user turn. */
function formatPrompt(contextSummary: string, exchanges: Exchange[], question: string): string {
  const formatQuestion = (text: string): string =>
    `Question: ${escapeControlTokens(text)}<end_of_turn>\n<start_of_turn>model\n`;
  const formatExchange = (exchange: Exchange): string =>
    `${formatQuestion(exchange.question)}${escapeControlTokens(exchange.answer)}<end_of_turn>\n<start_of_turn>user\n`;
  return [
    `<start_of_turn>user\n${INSTRUCTIONS}\n\n${escapeControlTokens(contextSummary)}\n\n`,
    ...exchanges.map(formatExchange),
    formatQuestion(question),
  ].join('');
}

/** Returns the answered questions that shortly precede `question`, oldest first. */
export function selectRecentExchanges(
  messages: CoachMessage[],
  question: CoachMessage,
): Exchange[] {
  const earliestTimeMs = Date.parse(question.createdAt) - MAX_EXCHANGE_AGE_MS;
  return messages
    .flatMap((answer, index) => {
      const previous = messages[index - 1];
      const isExchange = answer.role === 'coach' && previous?.role === 'user';
      return isExchange && Date.parse(answer.createdAt) >= earliestTimeMs
        ? [{ question: previous.text, answer: answer.text }]
        : [];
    })
    .slice(-MAX_EXCHANGE_COUNT);
}

/** Drops the oldest exchanges, and then the last optional sections, until the prompt is under the limit. */
export async function buildPrompt(
  { summary, exchanges, question }: PromptInput,
  countTokens: (prompt: string) => Promise<number>,
): Promise<CoachPrompt> {
  const keptExchanges = [...exchanges];
  const keptSections = [...summary.optional];
  while (true) {
    const contextSummary = formatSummary([...summary.required, ...keptSections]);
    const prompt = formatPrompt(contextSummary, keptExchanges, question);
    const tokenCount = await countTokens(prompt);
    if (tokenCount < PROMPT_TOKEN_LIMIT) return { prompt, contextSummary };
    const droppedPart = keptExchanges.shift() ?? keptSections.pop();
    if (!droppedPart) {
      throw new RangeError(`The shortest prompt has ${tokenCount} tokens; question is too long.`);
    }
  }
}
