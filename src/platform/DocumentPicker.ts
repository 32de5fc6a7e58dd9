export type PickedDocument = {
  name: string;
  /** `null` when the document provider does not report a size. */
  sizeBytes: number | null;
  /** Copies the document into the cache directory and resolves with the path of the copy. */
  copyToCache(): Promise<string>;
};

export type DocumentPicker = {
  /** Resolves with `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
};
