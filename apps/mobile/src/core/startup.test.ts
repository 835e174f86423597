import { describe, expect, it } from 'vitest';
import { createStartup } from './startup';

function phoneBeforeFirstUnlock() {
  const phone = { isUnlocked: false, starts: 0, retry: () => {} };
  const clock = {
    now: () => 0,
    after(_delayMs, task) {
      phone.retry = task;
      return () => {};
    },
  };
  const startup = createStartup({ clock, reportError: () => {} }, async () => {
    if (!phone.isUnlocked) throw new Error('The keychain is closed');
    phone.starts++;
    return 'the app';
  });
  return { phone, startup };
}

async function afterAFailedStart() {
  const { phone, startup } = phoneBeforeFirstUnlock();
  const waiting = startup.whenStarted().then(() => startup.store.getState().app);
  await expect.poll(() => startup.store.getState().hasFailed).toBe(true);
  return { phone, startup, waiting };
}

describe('starting the app', () => {
  it('holds an early event until a later try succeeds', async () => {
    const { phone, waiting } = await afterAFailedStart();

    phone.isUnlocked = true;
    phone.retry();

    expect(await waiting).toBe('the app');
  });

  it('tries again as soon as another event needs the app', async () => {
    const { phone, startup } = await afterAFailedStart();

    phone.isUnlocked = true;
    await startup.whenStarted();

    expect(startup.store.getState()).toEqual({ app: 'the app', hasFailed: false });
  });

  it('starts once for many events', async () => {
    const { phone, startup } = phoneBeforeFirstUnlock();
    phone.isUnlocked = true;

    await Promise.all([startup.whenStarted(), startup.whenStarted(), startup.whenStarted()]);

    expect(phone.starts).toBe(1);
  });
});
