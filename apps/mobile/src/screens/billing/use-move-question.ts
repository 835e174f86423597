import { isRefusal } from '@homeport/shared';
import { useState } from 'react';

interface MoveQuestion {
  isAsking: boolean;
  ask(): void;
  /** False if the claim has led to the question. */
  askIfInUse(claim: Promise<void>): Promise<boolean>;
  close(): void;
}

/** Turns "that purchase covers another circle" from an error into an offer to move it. */
export function useMoveQuestion(): MoveQuestion {
  const [isAsking, setAsking] = useState(false);
  return {
    isAsking,
    ask: () => setAsking(true),
    close: () => setAsking(false),

    async askIfInUse(claim) {
      try {
        await claim;
        return true;
      } catch (error) {
        if (!isRefusal(error, 'receipt_in_use')) throw error;
        setAsking(true);
        return false;
      }
    },
  };
}
