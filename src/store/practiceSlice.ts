import type { SliceContext } from './types';

export type PracticeSlice = object;

export const createPracticeSlice: (context: SliceContext) => PracticeSlice = () => ({});
