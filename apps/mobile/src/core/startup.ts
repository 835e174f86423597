import type { Cancel } from '@homeport/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports } from '../ports';
import { backoffMs } from './backoff';
import { oneAtATime } from './one-at-a-time';

export interface Startup<Started> {
  store: StoreApi<{ app?: Started; hasFailed: boolean }>;
  /** Tries now, unless the app is running. Resolves once it is, however many tries that takes. */
  whenStarted(): Promise<void>;
}

/** A start can fail and then succeed: the keychain is closed until the phone's first unlock. */
export function createStartup<Started>(
  { clock, reportError }: Pick<Ports, 'clock' | 'reportError'>,
  start: () => Promise<Started>,
): Startup<Started> {
  const store = createStore<{ app?: Started; hasFailed: boolean }>(() => ({ hasFailed: false }));
  const started = new Promise<void>((resolve) => store.subscribe(({ app }) => app && resolve()));
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  const attempt = oneAtATime(async () => {
    cancelRetry?.();
    if (store.getState().app) return;
    try {
      store.setState({ app: await start(), hasFailed: false });
    } catch (error) {
      reportError(error);
      store.setState({ hasFailed: true });
      cancelRetry = clock.after(backoffMs(failures++), attempt);
    }
  });

  return { store, whenStarted: () => attempt().then(() => started) };
}
