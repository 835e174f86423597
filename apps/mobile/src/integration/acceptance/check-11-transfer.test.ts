import { formatCode } from '@homeport/crypto';
import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { restore } from '../../transfer/restore';
import { SCHOOL, syncAll } from '../family';
import { createWorld, near } from '../harness';

const world = createWorld();

/** Ada's phone shows a code. Unless told otherwise, she approves whoever enters it. */
async function codeOnShow({ approves = true, size = 1 } = {}) {
  const [old, ben] = await world.circleOf(size);
  const { store, showCode } = old.app.handover;
  if (approves) store.subscribe((state) => state.answer?.(true));
  await showCode();
  return { old, ben, fresh: await world.freshPhone(), ...store.getState() };
}

async function transfer({ old, fresh, qrText }) {
  await restore(fresh.app, qrText);
  await Promise.all([old.settle(), fresh.settle()]);
}

async function everyServerRow() {
  const tables = await world.relay.query(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const withoutPushToken = ({ tablename }) =>
    world.relay.query(`select to_jsonb(it) - 'push_token' as row from ${tablename} it order by 1`);
  return Promise.all(tables.map(withoutPushToken));
}

/** Puts `change` between the new phone and its TCP connection. */
function tamperWith({ ports: { localNetwork } }, change) {
  const { connect } = localNetwork;
  localNetwork.connect = async (endpoint) => {
    const pipe = await connect(endpoint);
    return { ...pipe, ...change(pipe) };
  };
}

function cutAfterReading(limit) {
  return (pipe) => ({
    onData(listener) {
      let left = limit;
      pipe.onData((bytes) => {
        listener(bytes.subarray(0, Math.max(0, left)));
        left -= bytes.length;
        if (left <= 0) pipe.close();
      });
    },
  });
}

function cutBeforeWrite(number) {
  let writes = 0;
  return (pipe) => ({
    write: async (bytes) => (++writes === number ? pipe.close() : pipe.write(bytes)),
  });
}

const circleNames = (phone) => phone.app.circles.all().map((circle) => circle.name);
const isWorking = (phone) => phone.circle !== undefined && !phone.app.standby.getState().isOn;

describe('check 11: circles move to a new phone', () => {
  it('shows the same circles on the new phone', async () => {
    const phones = await codeOnShow();
    await phones.old.app.membership.create('Friends');

    await transfer(phones);

    expect(circleNames(phones.fresh)).toEqual(['Family', 'Friends']);
  });

  it('leaves every table on the server as it was', async () => {
    const phones = await codeOnShow({ size: 2 });
    await syncAll(phones.old, phones.ben);
    const before = await everyServerRow();

    await transfer(phones);

    expect(await everyServerRow()).toEqual(before);
  });

  it('lets the circle see the new phone as the same member', async () => {
    const [old, ben] = await world.circleOf(2);
    const { myId, id } = old.circle;

    const fresh = await world.replacementFor(old);
    await fresh.app.tracker.locate();
    await fresh.moveTo(SCHOOL);

    await expect.poll(() => ben.app.positions.latest(id, myId)).toEqual(near(SCHOOL));
  });

  it('carries over what was still unsent', async () => {
    const phones = await codeOnShow({ size: 2 });
    phones.old.goOffline();
    phones.old.app.membership.rename(phones.old.circle.id, 'The Okafors');

    await transfer(phones);

    await expect.poll(() => phones.ben.circle.name).toBe('The Okafors');
  });

  it('keeps a pause running on the new phone', async () => {
    const [old] = await world.circleOf(1);
    old.app.sharing.pause('8h');

    const fresh = await world.replacementFor(old);

    expect(fresh.app.consent.mayShare(fresh.circle.id)).toBe(false);
  });

  it('erases the old phone', async () => {
    const phones = await codeOnShow();

    await transfer(phones);

    expect(await phones.old.ports.secrets.names()).toEqual(['device-seed']);
  });
});

describe('check 11: the transfer code', () => {
  it('works when typed in lower case', async () => {
    const { fresh, code } = await codeOnShow();

    await restore(fresh.app, formatCode(code).toLowerCase());

    expect(circleNames(fresh)).toEqual(['Family']);
  });

  it('is refused when wrong', async () => {
    const { fresh } = await codeOnShow();

    await expect(restore(fresh.app, 'AAAA-BBBB-CCCC-DDDD')).rejects.toThrow("doesn't match");
  });

  it('still works after 9 minutes', async () => {
    const { fresh, code } = await codeOnShow();

    world.clock.jump(9 * MINUTE_MS);
    await restore(fresh.app, code);

    expect(circleNames(fresh)).toEqual(['Family']);
  });

  it('expires after 10 minutes', async () => {
    const { fresh, code } = await codeOnShow();

    world.clock.jump(10 * MINUTE_MS);

    await expect(restore(fresh.app, code)).rejects.toThrow('expired');
  });

  it('works only once', async () => {
    const { old, fresh, code } = await codeOnShow({ approves: false });
    await new Promise(
      (entered) =>
        void restore(fresh.app, code, (step) => step === 'waiting' && entered()).catch(entered),
    );

    await expect(restore((await world.freshPhone()).app, code)).rejects.toThrow(
      'already been used',
    );
    old.app.handover.withdraw();
  });

  it("moves nothing without the owner's approval", async () => {
    const { old, fresh, code } = await codeOnShow({ approves: false });

    const restoring = restore(
      fresh.app,
      code,
      (step) => step === 'waiting' && old.app.handover.withdraw(),
    );

    await expect(restoring).rejects.toThrow('declined');
  });

  it('is not shown to someone who fails device authentication', async () => {
    const [old] = await world.circleOf(1);
    old.ports.authenticator.passes = [];

    await old.app.handover.showCode();

    expect(old.app.handover.store.getState()).toEqual({ step: 'idle' });
  });
});

describe('check 11: a troubled connection', () => {
  it('may split the stream at every byte', async () => {
    const phones = await codeOnShow();
    tamperWith(phones.fresh, (pipe) => ({
      onData: (listener) =>
        pipe.onData((bytes) => bytes.forEach((byte) => listener(Uint8Array.of(byte)))),
      async write(bytes) {
        for (const byte of bytes) await pipe.write(Uint8Array.of(byte));
      },
    }));

    await transfer(phones);

    expect(circleNames(phones.fresh)).toEqual(['Family']);
  });

  it('ends at an oversized frame', async () => {
    const phones = await codeOnShow();
    tamperWith(phones.fresh, () => ({
      onData: (listener) => listener(Uint8Array.of(255, 0, 0, 0)),
    }));

    await expect(transfer(phones)).rejects.toThrow('something unexpected');
  });

  it.each([
    ['before the keys are swapped', cutBeforeWrite(1)],
    ['before the new phone proves itself', cutBeforeWrite(2)],
    ['while the owner is being asked', cutAfterReading(86)],
    ['in the middle of the data', cutAfterReading(600)],
  ])('leaves only the old phone working when cut %s', async (_, cut) => {
    const phones = await codeOnShow();
    tamperWith(phones.fresh, cut);

    await expect(transfer(phones)).rejects.toThrow('connection between the phones was lost');
    await phones.old.settle();
    if (phones.old.app.standby.getState().isOn) await phones.old.app.handover.settle(false);

    expect([isWorking(phones.old), isWorking(phones.fresh)]).toEqual([true, false]);
  });

  it('leaves only the new phone working when its acknowledgement is lost', async () => {
    const phones = await codeOnShow();
    tamperWith(phones.fresh, cutBeforeWrite(3));

    await transfer(phones);
    await phones.old.restart();

    expect([isWorking(phones.old), isWorking(phones.fresh)]).toEqual([false, true]);
  });

  it('keeps the data on an old phone that got no acknowledgement', async () => {
    const phones = await codeOnShow();
    tamperWith(phones.fresh, cutBeforeWrite(3));

    await transfer(phones);

    expect(circleNames(phones.old)).toEqual(['Family']);
  });
});
