import { tierOf } from '@homeport/shared';
import { syncAll } from './family';

export const buy = (phone) => phone.app.subscriptions.buy(phone.circle.id, 'homeport.monthly');

export const tierOn = (phone) => tierOf(phone.circle.subscription, phone.ports.clock.now());

export async function reopen(phone) {
  phone.ports.lifecycle.setVisibility('background');
  phone.ports.lifecycle.setVisibility('active');
  await phone.settle();
}

/** A circle whose creator has bought the subscription from the store. */
export async function paidCircleOf(world, size) {
  const phones = await world.circleOf(size);
  await buy(phones[0]);
  await syncAll(...phones);
  return phones;
}

/** Changes the payer's subscription at the store, and lets the circle hear of it. */
export async function storeSays(status, payer, ...others) {
  payer.ports.billing.setStatus(status);
  await reopen(payer);
  await syncAll(payer, ...others);
}
