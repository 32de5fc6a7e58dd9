export type VideoPicker = {
  /** Resolves with the path of a temporary copy that the caller owns, or `null` when the user cancels. */
  pickVideo(): Promise<string | null>;
};
