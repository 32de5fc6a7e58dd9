import { buildContextSummary } from '../../coach/contextSummary';
import { buildPrompt, MAX_ANSWER_TOKEN_COUNT, selectRecentExchanges } from '../../coach/prompt';
import type { CoachContext, CoachMessage } from '../../coach/types';
import type { AppDependencies } from '../../dependencies';
import { getModelPaths } from './modelFiles';
import { createTaskQueue } from '../taskQueue';

export type EngineStatus = 'unloaded' | 'loading' | 'loaded' | 'failed';

type AnswerRequest = {
  context: CoachContext;
  messages: CoachMessage[];
  question: CoachMessage;
  /** Receives the whole answer so far, after each token. */
  onText(text: string): void;
  signal: AbortSignal;
};

type CoachEngine = {
  /** Does nothing if the model is loaded. Reports a failure through the status, and never rejects. */
  load(): Promise<void>;
  release(): Promise<void>;
  /** Rejects if the model is not loaded. After an abort, `text` is the part generated so far. */
  generateAnswer(request: AnswerRequest): Promise<{ text: string; contextSummary: string }>;
};

/** Runs the operations on `CoachModel` one at a time, in the order in which they were requested. */
export function createCoachEngine(
  { coachModel, fileSystem, modelSource }: AppDependencies,
  onStatus: (status: EngineStatus) => void,
): CoachEngine {
  const enqueue = createTaskQueue();
  let isLoaded = false;

  return {
    load: () =>
      enqueue(async () => {
        if (isLoaded) return;
        onStatus('loading');
        try {
          await coachModel.load(getModelPaths(fileSystem, modelSource).modelPath);
          isLoaded = true;
          onStatus('loaded');
        } catch {
          onStatus('failed');
        }
      }),

    release: () =>
      enqueue(async () => {
        isLoaded = false;
        onStatus('unloaded');
        await coachModel.release();
      }),

    generateAnswer: ({ context, messages, question, onText, signal }) =>
      enqueue(async () => {
        const { prompt, contextSummary } = await buildPrompt(
          {
            summary: buildContextSummary(context),
            exchanges: selectRecentExchanges(messages, question),
            question: question.text,
          },
          text => coachModel.countTokens(text),
        );
        let text = '';
        await coachModel.stream(prompt, {
          maxTokenCount: MAX_ANSWER_TOKEN_COUNT,
          signal,
          onToken(token) {
            text += token;
            onText(text);
          },
        });
        return { text: text.trim(), contextSummary };
      }),
  };
}
