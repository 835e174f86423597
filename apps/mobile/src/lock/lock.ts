import { MINUTE_MS } from '@homeport/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isMyPhoneLost } from '../circles/circle';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { Visibility } from '../ports/lifecycle';

const LOCK_AFTER_MS = MINUTE_MS;
const MAX_BIOMETRIC_FAILURES = 3;

export interface LockState {
  isLocked: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  isVeiled: boolean;
  failures: number;
}

/** The lock covers screens, not keys: sharing and alerts go on behind it. */
export interface Lock {
  setting: StoreApi<{ isOn: boolean }>;
  store: StoreApi<LockState>;
  setOn(isOn: boolean): Promise<void>;
  unlock(): Promise<void>;
  /** Asks for biometrics or the passcode. A phone with no screen lock has nothing to ask for. */
  confirmOwner(reason: string): Promise<boolean>;
}

export function needsPasscode(failures: number): boolean {
  return failures >= MAX_BIOMETRIC_FAILURES;
}

export function createLock({ ports, clock, stores, circles }: Core): Lock {
  const { authenticator, lifecycle } = ports;
  const setting = stores.saved('lock', { isOn: false });
  // A lost phone may be in a stranger's hand, so it locks whatever its owner chose.
  const isRequired = (): boolean => setting.getState().isOn || circles.all().some(isMyPhoneLost);
  const store = createStore<LockState>(() => ({
    isLocked: isRequired(),
    isVeiled: isRequired() && lifecycle.visibility() !== 'active',
    failures: 0,
  }));
  let leftTs: number | undefined;

  function followVisibility(visibility: Visibility): void {
    if (visibility === 'background') leftTs ??= clock.now();
    // Either way, so that setting the clock back is no way in.
    const wasAway = leftTs !== undefined && Math.abs(clock.now() - leftTs) >= LOCK_AFTER_MS;
    if (visibility === 'active') leftTs = undefined;
    store.setState(({ isLocked }) => ({
      isLocked: isRequired() && (isLocked || wasAway),
      isVeiled: isRequired() && visibility !== 'active',
    }));
  }

  function followRequirement(): void {
    authenticator.hideFromSwitcher(isRequired());
    followVisibility(lifecycle.visibility());
  }

  async function confirmOwner(reason: string): Promise<boolean> {
    const best = await authenticator.bestProof();
    if (!best) return true;
    const { failures } = store.getState();
    const hasPassed = await authenticator.ask(needsPasscode(failures) ? 'passcode' : best, reason);
    store.setState({ failures: hasPassed ? 0 : failures + 1 });
    return hasPassed;
  }

  lifecycle.onChange(followVisibility);
  setting.subscribe(followRequirement);
  circles.store.subscribe((state, before) => {
    const isLost = state.circles.some(isMyPhoneLost);
    if (isLost === before.circles.some(isMyPhoneLost)) return;
    if (isLost) store.setState({ isLocked: true });
    followRequirement();
  });
  followRequirement();

  return {
    setting,
    store,
    confirmOwner,

    async setOn(isOn) {
      if (isOn && !(await authenticator.bestProof())) {
        throw new UserError("Set a screen lock in your phone's settings first.");
      }
      if (await confirmOwner('Change the lock for Homeport')) setting.setState({ isOn });
    },

    async unlock() {
      if (await confirmOwner('Unlock Homeport')) store.setState({ isLocked: false });
    },
  };
}
