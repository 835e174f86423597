import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { createWorld } from './harness';

const world = createWorld();

async function phoneWithLock() {
  const phone = await world.phone('Ada');
  await phone.app.lock.setOn(true);
  return phone;
}

const lockOf = (phone) => phone.app.lock.store.getState();

function leaveFor({ ports }, ms) {
  ports.lifecycle.setVisibility('background');
  world.clock.jump(ms);
  ports.lifecycle.setVisibility('active');
}

describe('the biometric lock', () => {
  it('is off until it is chosen', async () => {
    const phone = await world.phone('Ada');

    leaveFor(phone, MINUTE_MS);

    expect(lockOf(phone).isLocked).toBe(false);
  });

  it('locks at launch', async () => {
    const phone = await phoneWithLock();

    await phone.restart();

    expect(lockOf(phone).isLocked).toBe(true);
  });

  it('locks after a minute in the background', async () => {
    const phone = await phoneWithLock();

    leaveFor(phone, MINUTE_MS);

    expect(lockOf(phone).isLocked).toBe(true);
  });

  it('stays open after less than a minute', async () => {
    const phone = await phoneWithLock();

    leaveFor(phone, 55 * SECOND_MS);

    expect(lockOf(phone).isLocked).toBe(false);
  });

  it('covers the app in the switcher', async () => {
    const phone = await phoneWithLock();

    phone.ports.lifecycle.setVisibility('inactive');

    expect(lockOf(phone).isVeiled).toBe(true);
  });

  it('asks for the passcode after three failed prompts', async () => {
    const { app, ports } = await phoneWithLock();
    Object.assign(ports.authenticator, { passes: ['passcode'], asked: [] });

    for (let tries = 0; tries < 4; tries++) await app.lock.unlock();

    expect(ports.authenticator.asked).toEqual([
      'biometrics',
      'biometrics',
      'biometrics',
      'passcode',
    ]);
  });

  it('cannot be turned on with no screen lock', async () => {
    const { app, ports } = await world.phone('Ada');
    ports.authenticator.enrolled = [];

    await expect(app.lock.setOn(true)).rejects.toThrow('Set a screen lock');
  });
});
