import { initLlama } from 'llama.rn';

import { createCoachModel } from '../../src/adapters/coachModel';

jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));

/** As in the native code, `stopCompletion` returns undefined, and throws for a released context. */
function createLlamaContext() {
  const context = {
    isReleased: false,
    isInterrupted: false,
    generatedCount: 0,
    tokenize: async text => ({ tokens: text.split(' ') }),
    release: async () => void (context.isReleased = true),
    stopCompletion() {
      if (context.isReleased) throw new Error('Context not found');
      context.isInterrupted = true;
    },
    completion: jest.fn(async ({ n_predict }, onToken) => {
      await Promise.resolve();
      // The worker thread clears the flag when it starts.
      context.isInterrupted = false;
      while (context.generatedCount < n_predict && !context.isInterrupted) {
        onToken({ token: `t${context.generatedCount++}` });
      }
    }),
  };
  return context;
}

let context;
let model;
let controller;
let onToken;

const streamAnswer = () =>
  model.stream('prompt', { maxTokenCount: 3, onToken, signal: controller.signal });

beforeEach(async () => {
  context = createLlamaContext();
  jest.mocked(initLlama).mockResolvedValue(context);
  model = createCoachModel();
  controller = new AbortController();
  onToken = jest.fn();
  await model.load('/documents/model.gguf');
});

it('streams no more than maxTokenCount tokens', async () => {
  await streamAnswer();
  expect(onToken.mock.calls).toEqual([['t0'], ['t1'], ['t2']]);
});

it('counts the beginning-of-sequence token', async () => {
  expect(await model.countTokens('one two')).toBe(3);
});

it('stops the engine on abort', async () => {
  onToken.mockImplementation(() => controller.abort());
  await streamAnswer();
  expect(context.generatedCount).toBe(1);
});

it('repeats a stop that arrived before the engine started', async () => {
  const completion = streamAnswer();
  controller.abort();
  await completion;
  expect(context.generatedCount).toBe(1);
  expect(onToken).not.toHaveBeenCalled();
});

it('does not start with an aborted signal', async () => {
  controller.abort();
  await streamAnswer();
  expect(context.completion).not.toHaveBeenCalled();
});

it('does not stop the engine on an abort after the answer', async () => {
  await streamAnswer();
  controller.abort();
  expect(context.isInterrupted).toBe(false);
});

it('rejects a request after a release', async () => {
  await model.release();
  expect(context.isReleased).toBe(true);
  await expect(streamAnswer()).rejects.toThrow('not loaded');
});
