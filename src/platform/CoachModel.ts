type StreamOptions = {
  maxTokenCount: number;
  onToken(token: string): void;
  signal: AbortSignal;
};

/** The inference engine. Calls must not overlap, and `countTokens` and `stream` need a loaded model. */
export type CoachModel = {
  load(modelPath: string): Promise<void>;
  /** Frees the model's memory. Succeeds if no model is loaded. */
  release(): Promise<void>;
  /** Counts the tokens that `stream` would read for `prompt`. */
  countTokens(prompt: string): Promise<number>;
  /**
   * Continues `prompt`, which is already in Gemma's turn format. Resolves when the turn ends, when
   * `maxTokenCount` is reached, or once `signal` has stopped the generation.
   */
  stream(prompt: string, options: StreamOptions): Promise<void>;
};
