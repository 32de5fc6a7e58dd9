export type ShareSheet = {
  /** `path` must be inside `FileSystem.cacheDirectory`, the only directory that Android can share. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
};
