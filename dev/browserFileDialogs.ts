/** Opens the browser's file chooser. Resolves with `null` when the user cancels. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Downloads the file at `url`, named as the last segment of `path`. */
export function downloadFile(url: string, path: string): void {
  const download = path.slice(path.lastIndexOf('/') + 1);
  Object.assign(document.createElement('a'), { href: url, download }).click();
}
