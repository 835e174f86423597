import { cellOf, HELP_CELL_DEG, MINUTE_MS } from '@homeport/shared';
import { samplePhoto } from '../../../dev/samples/photo';
import { sampleSound } from '../../../dev/samples/sound';
import { restore } from '../../transfer/restore';
import { alertsOn, sendSos } from '../alerts';
import { crash, startDriving, stopDriving } from '../drive';
import { OFFICE, PARK, SCHOOL, syncAll } from '../family';
import { addPlace, settleAt } from '../place-steps';
import { buy } from '../shopping';

/** Each is long enough never to turn up in ciphertext by chance. */
export const WORDS = {
  mother: 'Wilhelmina',
  son: 'Bartholomew',
  aunt: 'Philippa Zoë',
  phoneNumber: '920 555 014 276',
  color: 'marigold',
  circle: 'The Quillfeathers',
  newCircleName: 'Quillfeather clan',
  place: 'Fencing academy',
  note: 'Bring the spare mask',
  timeZone: 'America/Chicago',
  message: 'Dinner is at seven',
  destination: 'The orthodontist',
  search: 'Maple Avenue',
  town: 'Port Alder',
};

export const PHOTO = samplePhoto();
export const SOUND = sampleSound(1000);

/** One family's day. `inspect` runs after each step, since the server keeps some rows only briefly. */
export async function liveOneDay(world, phones, inspect) {
  async function look() {
    await syncAll(...phones.filter((phone) => phone.circle));
    await inspect();
  }

  const inviteCodes = await setUp(phones, look);
  for (const step of [savePlace, chat, ask, drive, callForHelp, hide]) await step(phones, look);
  await part(world, phones);
  await inspect();
  return { inviteCodes };
}

async function setUp([mother, son, aunt], look) {
  const codes = [];
  const details = { color: WORDS.color, phone: WORDS.phoneNumber, birthday: { month: 3, day: 11 } };
  for (const [role, phone] of Object.entries({ mother, son, aunt })) {
    phone.app.identity.setProfile({ ...details, name: WORDS[role] });
    phone.ports.push.address = `push-address-${role}`;
  }
  const circleId = await mother.app.membership.create(WORDS.circle);
  for (const joiner of [son, aunt]) {
    codes.push(await mother.app.invites.create(circleId));
    await look();
    await joiner.app.invites.join(codes.at(-1));
  }
  mother.app.membership.rename(circleId, WORDS.newCircleName);
  await buy(mother);
  await look();
  mother.app.looks.choose(circleId, mother.app.looks.inUse(circleId));
  return codes;
}

async function savePlace(phones, look) {
  const [mother, son] = phones;
  await mother.app.gazetteer.search(WORDS.search, SCHOOL);
  const arriveBy = {
    memberId: son.circle.myId,
    time: '08:30',
    days: [5],
    timeZone: WORDS.timeZone,
  };
  await addPlace(phones, { ...SCHOOL, name: WORDS.place, note: WORDS.note, arriveBy });
  await look();
  await settleAt(son, { ...SCHOOL, battery: 5 });
  await look();
}

async function chat([{ app, circle }, son], look) {
  const messageId = app.chat.sendText(circle.id, WORDS.message);
  app.chat.sendPhoto(circle.id, PHOTO);
  app.chat.sendVoice(circle.id, { sound: SOUND, durationMs: 1000, waveform: [1, 2] });
  son.app.chat.react(circle.id, messageId, '👍');
  await look();
}

async function ask([mother, son, aunt], look) {
  const { id } = mother.circle;
  mother.app.requests.askEveryone(id);
  await look();
  await aunt.app.requests.checkIn(id);
  await look();
  const pickupId = await son.app.requests.askForPickup(id);
  await look();
  mother.app.requests.acceptPickup(id, pickupId);
  await look();
  son.app.requests.cancel(id, pickupId);
  await look();
  aunt.app.requests.headTo(id, 'onmyway', { ...PARK, name: WORDS.destination });
  await look();
  const walkId = aunt.app.requests.headTo(id, 'walk', { ...OFFICE, name: WORDS.destination });
  const stopFinding = mother.app.finding.start(id, aunt.circle.myId);
  await aunt.moveTo(PARK);
  await look();
  stopFinding();
  aunt.app.requests.arrive(id, walkId);
  await look();
}

async function drive([, son], look) {
  await startDriving(son);
  await stopDriving(son);
  await look();
  await crash(son);
  await look();
  son.ports.clock.jump(MINUTE_MS);
  await look();
}

async function callForHelp([mother, , aunt], look) {
  await sendSos(aunt);
  await look();
  await mother.app.gazetteer.helpCell(cellOf(PARK, HELP_CELL_DEG));
  mother.app.safety.alerts.reply(alertsOn(mother)[0], 'coming');
  await look();
  aunt.app.safety.alerts.markSafe();
  await look();
}

async function hide([mother, , aunt], look) {
  aunt.app.sharing.pause('1h');
  await look();
  await mother.app.membership.setLost(mother.circle.id, aunt.circle.myId, true);
  await look();
}

async function part(world, [mother, son, aunt]) {
  await mother.app.membership.remove(mother.circle.id, aunt.circle.myId);
  await son.app.membership.leave(son.circle.id);
  const { store, showCode } = mother.app.handover;
  store.subscribe((state) => state.answer?.(true));
  await showCode();
  const fresh = await world.freshPhone();
  await restore(fresh.app, store.getState().qrText);
  await fresh.settle();
}
