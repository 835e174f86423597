import { SOS_COUNTDOWN_MS } from '../safety/sos';

/** Lets an SOS count down, on every clock. */
export async function sendSos(phone) {
  phone.app.safety.sos.startCountdown();
  await phone.settle();
  phone.ports.clock.jump(SOS_COUNTDOWN_MS);
  await phone.settle();
}

export const alertsOn = (phone) => phone.app.safety.alerts.list.all();

/** The titles of the loud notices that have appeared. */
export const alarmsOn = (phone) =>
  phone.ports.notifier.shown
    .filter(({ channel }) => channel === 'alerts')
    .map(({ title }) => title);
