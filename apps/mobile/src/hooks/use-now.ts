import { repeat, SECOND_MS } from '@homeport/shared';
import { useEffect, useReducer } from 'react';
import { useApp } from './use-app';

/** The time, with a redraw every `intervalMs` and whenever the app is opened. */
export function useNow(intervalMs: number = 15 * SECOND_MS): number {
  const { clock, events } = useApp();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => repeat(clock, intervalMs, redraw), [clock, intervalMs]);
  useEffect(() => events.on('opened', redraw), [events]);
  return clock.now();
}
