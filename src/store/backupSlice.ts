import type { SliceContext } from './types';

export type BackupSlice = object;

export const createBackupSlice: (context: SliceContext) => BackupSlice = () => ({});
