import type { FileSystem } from '../platform/FileSystem';

/** Rows hold file names only, since iOS moves the app's container on update. */
export function getMediaDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/media`;
}

/** True for a plain file name, which cannot resolve outside the media directory. */
export function isMediaFileName(name: string): boolean {
  return /^\w[\w.-]{0,127}$/.test(name);
}

export function getMediaPath(fileSystem: FileSystem, fileName: string): string {
  if (!isMediaFileName(fileName)) throw new RangeError(`Invalid media fileName: ${fileName}`);
  return `${getMediaDirectory(fileSystem)}/${fileName}`;
}

/** Names the file beside a thumbnail that holds its skeleton, so that a list loads no pose track. */
export function getOverlayFileName(thumbnailName: string): string {
  return `${thumbnailName}.json`;
}
