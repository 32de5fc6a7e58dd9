/** Every path is absolute and has no URI scheme. The two root directories can move between launches. */
export type FileSystem = {
  documentDirectory: string;
  cacheDirectory: string;
  /** Returns the URI from which `Image` and `Video` load the file at `path`. */
  toUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Lists the names of the files directly inside an existing `directory`. */
  listFileNames(directory: string): Promise<string[]>;
  /** Creates missing parents, and succeeds if `directory` exists. */
  makeDirectory(directory: string, options?: { excludeFromBackup: boolean }): Promise<void>;
  /** `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree, and succeeds if `path` does not exist. */
  remove(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Appends UTF-8 text, creating the file if it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Appends the bytes of `sourcePath`, creating `destinationPath` if it does not exist. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
};
