import { describe, expect, it } from 'vitest';
import { deliveryOf } from '../../safety/alert';
import { emergencyNumbersOf } from '../../safety/emergency-numbers';
import { alarmsOn, alertsOn, sendSos } from '../alerts';
import { createWorld } from '../harness';

const world = createWorld();

const deliveryOn = (phone) => deliveryOf(alertsOn(phone), phone.app.outbox.store.getState().items);

async function afterAnOfflineSos() {
  const [ada, ben] = await world.circleOf(2);
  ben.goOffline();
  await sendSos(ben);
  return { ada, ben };
}

describe('check 12: SOS works offline', () => {
  it('has the local number for the call button', async () => {
    const { ben } = await afterAnOfflineSos();

    expect(emergencyNumbersOf(ben.app.safety.countryCode()).lines[0].number).toBe('911');
  });

  it('does not claim that the alert was sent', async () => {
    const { ben } = await afterAnOfflineSos();

    expect(deliveryOn(ben)).toBe('waiting');
  });

  it('sends the queued alert on reconnect', async () => {
    const { ada, ben } = await afterAnOfflineSos();

    await ben.goOnline();

    await expect.poll(() => alarmsOn(ada)).toEqual(['Ben sent an SOS']);
  });

  it('shows the alert as sent after reconnecting', async () => {
    const { ben } = await afterAnOfflineSos();

    await ben.goOnline();

    expect(deliveryOn(ben)).toBe('sent');
  });
});
