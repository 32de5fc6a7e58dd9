const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The pickers return percent-encoded URIs, whereas react-native-fs does not decode its paths. */
export function toFilePath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) throw new Error(`Expected a file URI, received "${uri}".`);
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
