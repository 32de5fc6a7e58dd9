import type { CoachModel } from '../../src/platform/CoachModel';
import { composeCannedAnswer } from './cannedAnswer';
import { estimateTokenCount } from './tokenEstimate';

export type FakeModelHooks = {
  /** Delays the load, or fails it by rejecting. */
  beforeLoad(modelPath: string): Promise<void>;
  /** Delays the token at `index`, or fails the answer by rejecting. */
  beforeToken(index: number, signal: AbortSignal): Promise<void>;
};

/** Streams a canned answer, and refuses the same misuse as the real engine. */
export function createFakeCoachModel(hooks: FakeModelHooks): CoachModel & { isLoaded(): boolean } {
  let isLoaded = false;
  let isBusy = false;

  function assertAvailable(): void {
    if (!isLoaded) throw new Error('The coach model is not loaded.');
    if (isBusy) throw new Error('Context is busy');
  }

  return {
    isLoaded: () => isLoaded,

    async load(modelPath) {
      if (isLoaded) throw new Error('The coach model is already loaded.');
      await hooks.beforeLoad(modelPath);
      isLoaded = true;
    },

    async release() {
      if (isBusy) throw new Error('Context is busy');
      isLoaded = false;
    },

    async countTokens(prompt) {
      assertAvailable();
      return estimateTokenCount(prompt);
    },

    async stream(prompt, { maxTokenCount, onToken, signal }) {
      assertAvailable();
      isBusy = true;
      try {
        const tokens = composeCannedAnswer(prompt).match(/\s*\S+/g) ?? [];
        for (const [index, token] of tokens.slice(0, maxTokenCount).entries()) {
          if (!signal.aborted) await hooks.beforeToken(index, signal);
          if (signal.aborted) return;
          onToken(token);
        }
      } finally {
        isBusy = false;
      }
    },
  };
}
