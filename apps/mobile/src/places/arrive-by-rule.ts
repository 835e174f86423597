import { HOUR_MS } from '@homeport/shared';
import type { Side } from './presence';

/** A still phone may not wake again for hours, so being there this long before counts. */
const ALREADY_THERE_MS = 12 * HOUR_MS;
/** Someone who leaves this shortly before the time has been, as when dropping a child off. */
const HAS_BEEN_MS = HOUR_MS;

export function countsAsArrival(seenThereTs: number, dueTs: number): boolean {
  return dueTs - seenThereTs <= ALREADY_THERE_MS;
}

export function undoesArrival(leftTs: number, dueTs: number): boolean {
  return dueTs - leftTs > HAS_BEEN_MS;
}

/** What the awaited member's own phone does with a held alert, given where its last fix was. */
export function judgeHold(
  { dueTs, isCancelled }: { dueTs: number; isCancelled: boolean },
  side: Side | undefined,
  fixTs: number,
): 'cancel' | 'holdAgain' | 'keep' {
  if (isCancelled) return side === 'outside' && undoesArrival(fixTs, dueTs) ? 'holdAgain' : 'keep';
  return side === 'inside' && countsAsArrival(fixTs, dueTs) ? 'cancel' : 'keep';
}
