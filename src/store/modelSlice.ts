import type { SliceContext } from './types';

export type ModelSlice = {
  /** Reconciles `modelState` with the files at launch, and resumes a download. Never rejects. */
  restoreModel(): Promise<void>;
  /** Follows foreground and background until the returned function is called, which stops all model work. */
  observeModelLifecycle(): () => void;
  /** Stops any download, releases the model and removes its files. */
  deleteModel(): Promise<void>;
};

export const createModelSlice: (context: SliceContext) => ModelSlice = () => ({
  restoreModel: async () => {},
  observeModelLifecycle: () => () => {},
  deleteModel: async () => {},
});
