import { initLlama, type LlamaContext } from 'llama.rn';
import { Platform } from 'react-native';

import type { CoachModel } from '../platform/CoachModel';

/** Holds the longest prompt and the longest answer. */
const CONTEXT_TOKEN_COUNT = 2048;
/** The engine checks for a stop between batches, so a small batch bounds the stop latency. */
const BATCH_TOKEN_COUNT = 128;
const ALL_LAYERS = 99;
/** `completion` prepends a beginning-of-sequence token, which `tokenize` omits. */
const BOS_TOKEN_COUNT = 1;

export function createCoachModel(): CoachModel {
  let context: LlamaContext | null = null;

  function requireContext(): LlamaContext {
    if (!context) throw new Error('The coach model is not loaded.');
    return context;
  }

  /** `stopCompletion` is typed as a promise but returns undefined. It throws for a released context. */
  function stopCompletion(): void {
    void context?.stopCompletion();
  }

  return {
    async load(modelPath) {
      context = await initLlama({
        model: modelPath,
        n_ctx: CONTEXT_TOKEN_COUNT,
        n_batch: BATCH_TOKEN_COUNT,
        n_ubatch: BATCH_TOKEN_COUNT,
        n_gpu_layers: Platform.OS === 'ios' ? ALL_LAYERS : 0,
      });
    },

    async release() {
      const releasedContext = context;
      context = null;
      await releasedContext?.release();
    },

    async countTokens(prompt) {
      const { tokens } = await requireContext().tokenize(prompt);
      return tokens.length + BOS_TOKEN_COUNT;
    },

    async stream(prompt, { maxTokenCount, onToken, signal }) {
      if (signal.aborted) return;
      signal.addEventListener('abort', stopCompletion);
      try {
        await requireContext().completion(
          {
            prompt,
            n_predict: maxTokenCount,
            stop: ['<end_of_turn>', '<eos>'],
            // A low temperature keeps the answer close to the given numbers.
            temperature: 0.3,
          },
          // The engine clears its stop flag when it starts, so an early stop must be repeated.
          ({ token }) => (signal.aborted ? stopCompletion() : onToken(token)),
        );
      } finally {
        signal.removeEventListener('abort', stopCompletion);
      }
    },
  };
}
