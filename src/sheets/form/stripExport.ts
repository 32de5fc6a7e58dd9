import { useEffect, useState } from 'react';
import type Svg from 'react-native-svg';

/** Android reports no load for an image that it has cached already. */
const DECODE_TIMEOUT_MS = 1500;

/** Android never calls back for a view that it has not drawn. */
const EXPORT_TIMEOUT_MS = 15_000;

type ImageDecoding = { areImagesDecoded: boolean; markDecoded(uri: string): void };

/** Tracks whether the strip's images at `uris` can be exported: Android omits an undecoded image. */
export function useImageDecoding(uris: string[]): ImageDecoding {
  const [decodedUris, setDecodedUris] = useState<string[]>([]);
  const areImagesDecoded = uris.every(uri => decodedUris.includes(uri));

  useEffect(() => {
    if (areImagesDecoded) return;
    const timer = setTimeout(() => setDecodedUris(uris), DECODE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [areImagesDecoded, uris]);

  return {
    areImagesDecoded,
    // Dropping the replaced images bounds the memory that a long drag holds.
    markDecoded: uri =>
      setDecodedUris(current => [...current.filter(other => uris.includes(other)), uri]),
  };
}

/** Resolves with `svg`, at its size on screen, as a base64 PNG. */
export function exportPng(svg: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!svg) return reject(new Error('svg is not mounted.'));
    const timer = setTimeout(
      () => reject(new Error(`toDataURL did not call back within ${EXPORT_TIMEOUT_MS} ms.`)),
      EXPORT_TIMEOUT_MS,
    );
    svg.toDataURL(base64 => {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else reject(new Error('toDataURL returned no data.'));
    });
  });
}
