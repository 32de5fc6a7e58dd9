export type RangeHeaders = { statusCode: number; contentRange: string | null };

type RangeRequest = {
  url: string;
  /** Both bounds are inclusive, as in the `Range` header. */
  firstByte: number;
  lastByte: number;
  /** The body of a 2xx response replaces this file. */
  destinationPath: string;
  /** Called before the body arrives. A platform may omit the call. */
  onHeaders(headers: RangeHeaders): void;
  signal: AbortSignal;
};

export type RangeDownloader = {
  /**
   * Sends one ranged GET, follows redirects, and resolves with any HTTP status code. Rejects on a
   * network or write failure, and as soon as `signal` aborts.
   */
  downloadRange(request: RangeRequest): Promise<number>;
};
