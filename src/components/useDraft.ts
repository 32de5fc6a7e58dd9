import { useCallback, useState } from 'react';

type Draft<T> = {
  draft: T;
  /** Stable across renders, so a memoised control or an open sheet can hold it. */
  updateDraft(changes: Partial<T>): void;
  hasEdits: boolean;
};

/** The state of a form whose fields are plain values. */
export function useDraft<T extends object>(createInitialDraft: () => T): Draft<T> {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const updateDraft = useCallback(
    (changes: Partial<T>) => setDraft(current => ({ ...current, ...changes })),
    [],
  );
  return { draft, updateDraft, hasEdits: JSON.stringify(draft) !== JSON.stringify(initialDraft) };
}
