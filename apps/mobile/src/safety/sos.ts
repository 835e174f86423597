import { SECOND_MS } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import type { Alerts } from './alerts';

export const SOS_HOLD_MS = 3 * SECOND_MS;
export const SOS_COUNTDOWN_MS = 5 * SECOND_MS;

/** The countdown is stored, so it ends in an SOS whatever becomes of its screen. */
export interface Sos {
  store: StoreApi<{ countdown?: { id: string; dueTs: number } }>;
  startCountdown(): void;
  cancel(): void;
  /** Cuts a running countdown short. */
  sendNow(): void;
}

export function createSos(core: Core, alerts: Alerts): Sos {
  const { ports, clock, stores, deadlines, tasks, tracker, newId } = core;
  const store: Sos['store'] = stores.saved('sos', {});
  const deadline = deadlines.define('sos', sendNow);

  function cancel(): void {
    store.setState({ countdown: undefined });
    deadline.clear();
  }

  function sendNow(): void {
    const { countdown } = store.getState();
    if (!countdown) return;
    alerts.raise(countdown.id, { kind: 'sos', ts: Math.min(countdown.dueTs, clock.now()) });
    cancel();
    ports.haptics.play('alarm');
  }

  // A phone that is put away may not run again for hours, and no one is there to cancel.
  ports.lifecycle.onChange((visibility) => visibility === 'background' && sendNow());

  return {
    store,
    cancel,
    sendNow,

    startCountdown() {
      if (store.getState().countdown) return;
      const dueTs = clock.now() + SOS_COUNTDOWN_MS;
      deadline.set(dueTs);
      store.setState({ countdown: { id: newId(), dueTs } });
      tasks.run(tracker.locate());
    },
  };
}
