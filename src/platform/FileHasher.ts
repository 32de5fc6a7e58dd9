export type FileHasher = {
  /** Streams the file and resolves with its digest in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
};
