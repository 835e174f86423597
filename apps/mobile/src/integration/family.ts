import { SPOTS } from '@homeport/api/dev/sample-town';
import { setUp } from '../../dev/set-up';
import { MemberColor } from '../circles/profile';
import { restore } from '../transfer/restore';
import { startTestPhone } from './test-phone';

const NAMES = 'Ada Ben Cleo Dara Eli Fay Gus Hana Ivo Jude Kai Lena Milo'.split(' ');

export const { Home: HOME, School: SCHOOL, Office: OFFICE, Park: PARK } = SPOTS;

/** Takes a phone through onboarding, at home, short of entering a circle. */
async function onboard(phone, name) {
  phone.ports.locator.reading = HOME;
  const color = MemberColor.options[NAMES.indexOf(name)] ?? 'sky';
  await setUp(phone.app, { name, color });
  return phone;
}

export async function invite(host, guest) {
  await guest.app.invites.join(await host.app.invites.create(host.circle.id));
}

/** Resolves once every phone has sent what it holds, has read the rest, and has its socket open. */
export async function syncAll(...phones) {
  await Promise.all(phones.map(whenConnected));
  await Promise.all(phones.map((phone) => phone.settle()));
  await Promise.all(phones.map((phone) => phone.ports.locator.wake()));
}

function whenConnected({ app: { link } }) {
  return link.isOnline() || new Promise((resolve) => link.events.on('connected', resolve));
}

/** Hands out the phones for one test. */
export function createPhoneShelf(server) {
  const handedOut = [];
  const nearby = new Set();

  /** Straight out of the box. */
  async function freshPhone() {
    const fresh = await startTestPhone(server(), nearby);
    handedOut.push(fresh);
    return fresh;
  }

  /** Through onboarding, but in no circle. */
  const phone = async (name) => onboard(await freshPhone(), name);

  /** Ada, who creates the circle "Family", then Ben, Cleo and so on. All are at home and in step. */
  async function circleOf(size) {
    const phones = await Promise.all(NAMES.slice(0, size).map(phone));
    const [creator, ...joiners] = phones;
    await creator.app.membership.create('Family');
    for (const joiner of joiners) await invite(creator, joiner);
    await syncAll(...phones);
    return phones;
  }

  /** Gives the new phone that `old` has been transferred to, at home and through onboarding. */
  async function replacementFor(old) {
    const { store, showCode } = old.app.handover;
    const fresh = await freshPhone();
    store.subscribe((state) => state.answer?.(true));
    await showCode();
    await restore(fresh.app, store.getState().qrText);
    return onboard(fresh, fresh.app.identity.card().profile.name);
  }

  /** Gives the faults that the phones reported. */
  function killAll() {
    const phones = handedOut.splice(0);
    for (const used of phones) {
      used.kill();
      // A transfer code that is still on show has a TCP server behind it.
      used.app.handover.withdraw();
    }
    return phones.flatMap((used) => used.errors);
  }

  return { freshPhone, phone, circleOf, replacementFor, killAll };
}
