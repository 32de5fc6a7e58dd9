import { useEffect, useState } from 'react';

export type AsyncValue<T> =
  { status: 'loading' } | { status: 'failed'; retry(): void } | { status: 'loaded'; value: T };

const LOADING = { status: 'loading' } as const;

/** Calls `load` on mount and whenever its identity changes, so the caller must memoise it. */
export function useAsyncValue<T>(load: () => Promise<T>): AsyncValue<T> {
  const [result, setResult] = useState<{ load: typeof load; state: AsyncValue<T> } | null>(null);
  const isSettled = result?.load === load;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    function settle(state: AsyncValue<T>): void {
      if (isCurrent) setResult({ load, state });
    }
    load().then(
      value => settle({ status: 'loaded', value }),
      () => settle({ status: 'failed', retry: () => setResult(null) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isSettled]);

  return isSettled ? result.state : LOADING;
}
