import { useRef, useState } from 'react';
import { isExpected } from '../core/errors';
import { useApp } from './use-app';

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is still going. */
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, in words for the screen. */
  error: string | undefined;
}

/** Wraps what a button does, so that it shows progress and never fails in silence. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown): Action<Args> {
  const { ports } = useApp();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await work(...args);
    } catch (failure) {
      if (!isExpected(failure)) ports.reportError(failure);
      setError(isExpected(failure) ? failure.message : 'Something went wrong. Try again.');
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, isBusy, error };
}
