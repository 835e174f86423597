import { moveBy } from '@homeport/shared';
import { HOME } from '../family';

/** Marks the fixes that are taken during a pause. */
export const PAUSED_ACCURACY_M = 13;

/** What a member does with the phone in one round, on average once in so many rounds. */
const ODDS = [
  [move, 1],
  [write, 5],
  [react, 25],
  [callForHelp, 400],
  [callOff, 10],
  [pause, 300],
  [resume, 10],
];

/**
 * What the app has taken on goes into the circle's ledger, and then has to reach every phone.
 * What it was killed in the middle of has to reach every phone or none.
 */
export function playOneRound(phone, ledger, dice) {
  for (const [doing, odds] of ODDS) {
    if (!dice.oneIn(odds) || phone.isDead) continue;
    const [kind, id] = doing(phone, ledger) ?? [];
    if (id && !phone.isDead) ledger[kind].push(id);
  }
}

function move({ app, ports, circle, isPaused }) {
  const pinId = () => app.positions.latest(circle.id, circle.myId)?.id;
  const spot = moveBy(HOME, 200, (ports.clock.now() / 2000) % 360);
  const idBefore = pinId();
  void ports.locator.report(isPaused ? { ...spot, accuracyM: PAUSED_ACCURACY_M } : spot);
  ports.locator.reading = spot;
  return ['points', pinId() !== idBefore && pinId()];
}

function write({ app, circle }, { messages }) {
  return ['messages', app.chat.sendText(circle.id, `Message ${messages.length}`)];
}

function react({ app, circle }, { messages, reactions }) {
  const id = `${messages.at(-1)} by ${circle.myId}`;
  if (messages.length === 0 || reactions.includes(id)) return;
  app.chat.react(circle.id, messages.at(-1), '👍');
  return ['reactions', id];
}

/** The countdown ends by itself, in the next round. */
function callForHelp(phone) {
  phone.isPaused = false;
  phone.app.safety.sos.startCountdown();
  return ['alerts', phone.app.safety.sos.store.getState().countdown?.id];
}

export function callOff({ app }) {
  app.safety.alerts.markSafe();
}

function pause(phone) {
  const { consent, safety, sharing } = phone.app;
  if (consent.store.getState().isEmergency || safety.sos.store.getState().countdown) return;
  sharing.pause('untilResumed');
  phone.isPaused ||= !phone.isDead;
}

export function resume(phone) {
  phone.isPaused = false;
  phone.app.sharing.resume();
}
