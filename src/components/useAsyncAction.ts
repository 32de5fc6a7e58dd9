import { useRef, useState } from 'react';
import { describeStorageError } from '../storage/storageErrors';
import { hideToast } from './toast';

type AsyncAction = {
  /** Runs `action`, unless another is still running: a double tap acts once. */
  run(action: () => Promise<unknown>): void;
  isRunning: boolean;
  /** Why the last run failed, in the user's words. */
  errorMessage: string | null;
};

export function useAsyncAction(describeError = describeStorageError): AsyncAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runOnce(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    hideToast();
    try {
      await action();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: action => void runOnce(action), isRunning, errorMessage };
}
