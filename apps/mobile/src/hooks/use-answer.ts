import { useEffect, useReducer, useState } from 'react';
import { isExpected } from '../core/errors';
import { useApp } from './use-app';

type Question<Value> = () => Promise<Value>;

interface Outcome<Value> {
  question: Question<Value>;
  attempt: number;
  value?: Value;
  error?: string;
}

export interface Answer<Value> {
  /** While loading, this is still the answer to the question before. */
  value: Value | undefined;
  isLoading: boolean;
  error: string | undefined;
  retry(): void;
}

/** Asks whenever `question` changes, once it has stayed the same for `settleMs`. */
export function useAnswer<Value>(question: Question<Value>, settleMs: number = 0): Answer<Value> {
  const { clock, ports } = useApp();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let isWanted = true;
    const cancel = clock.after(settleMs, async () => {
      try {
        const value = await question();
        if (isWanted) setOutcome({ question, attempt, value });
      } catch (failure) {
        if (!isExpected(failure)) ports.reportError(failure);
        const error = isExpected(failure) ? failure.message : 'Something went wrong. Try again.';
        if (isWanted) setOutcome({ question, attempt, error });
      }
    });
    return () => {
      isWanted = false;
      cancel();
    };
  }, [question, attempt, settleMs, clock, ports]);

  const isLoading = outcome?.question !== question || outcome.attempt !== attempt;
  return { value: outcome?.value, isLoading, error: isLoading ? undefined : outcome.error, retry };
}
