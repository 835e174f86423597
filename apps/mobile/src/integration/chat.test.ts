import { describe, expect, it } from 'vitest';
import { tally } from '../chat/reactions';
import { ALERT_RECORD } from '../safety/alert-record';
import { chatNoticesOf, feedOf, messagesOf, say, textsOf } from './chatting';
import { invite } from './family';
import { createWorld } from './harness';
import { addPlace } from './place-steps';

const world = createWorld();

const linesOf = (phone) => feedOf(phone, 'line').map((line) => line.text);
const unreadOf = (phone) => phone.app.chat.unread.storeOf(phone.circle.id).getState().count;

describe('a message', () => {
  it('written offline arrives once, in order, after a restart', async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    await say(ada, 'one', 'two', 'three');
    await ada.restart();

    await ada.goOnline();
    await ben.sync();

    for (const phone of [ada, ben]) expect(textsOf(phone)).toEqual(['one', 'two', 'three']);
  });

  it('shows as sent before the log brings it back', async () => {
    const [ada] = await world.circleOf(1);
    const seen = [];
    ada.app.link.close();
    ada.app.outbox.store.subscribe(() => seen.push(messagesOf(ada).map((it) => it.delivery)));

    await say(ada, 'Hello');

    expect(seen).toEqual([['sending'], ['sent']]);
  });

  it('of the greatest length gets through', async () => {
    const [ada, ben] = await world.circleOf(2);

    await say(ada, '家'.repeat(4000));

    await expect.poll(() => textsOf(ben)).toEqual(['家'.repeat(4000)]);
  });

  it('stays hidden from someone who joins later', async () => {
    const [ada] = await world.circleOf(1);
    const ben = await world.phone('Ben');
    await say(ada, 'Before');
    await invite(ada, ben);
    await say(ada, 'After');

    await expect.poll(() => textsOf(ben)).toEqual(['After']);
  });
});

describe('a request made offline', () => {
  async function askedOffline() {
    const [ada] = await world.circleOf(2);
    ada.goOffline();
    return { ada, id: ada.app.requests.askEveryone(ada.circle.id) };
  }

  it('has its card in the chat at once', async () => {
    const { ada, id } = await askedOffline();

    expect(feedOf(ada, 'request')).toMatchObject([{ id }]);
  });

  it('has one card after it is sent', async () => {
    const { ada, id } = await askedOffline();

    await ada.goOnline();

    expect(feedOf(ada, 'request')).toMatchObject([{ id }]);
  });
});

describe('reactions', () => {
  it('both count when two people make them at once', async () => {
    const phones = await world.circleOf(2);
    const id = await say(phones[0], 'Pizza?');

    for (const { app, circle } of phones) app.chat.react(circle.id, id, '👍');

    for (const phone of phones) {
      await expect.poll(() => tally(messagesOf(phone)[0]?.reactions)[0]?.memberIds).toHaveLength(2);
    }
  });

  it('can be taken back', async () => {
    const [ada, ben] = await world.circleOf(2);
    const id = await say(ada, 'Pizza?');

    for (const emoji of ['👍', null]) ben.app.chat.react(ben.circle.id, id, emoji);

    await expect.poll(() => messagesOf(ada)[0].reactions).toEqual({});
  });
});

describe('unread messages', () => {
  it('are announced with their sender', async () => {
    const [ada, ben] = await world.circleOf(2);

    await say(ada, 'Dinner!');

    await expect
      .poll(() => chatNoticesOf(ben))
      .toMatchObject([{ title: 'Ada in Family', body: 'Dinner!' }]);
  });

  it('come as one summary after a time offline', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.kill();
    await say(ada, 'one', 'two', 'three');

    await ben.launch();
    await ben.sync();

    expect(chatNoticesOf(ben)).toMatchObject([{ title: '3 new messages in Family' }]);
  });

  it('are not announced while the chat is on screen', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.chat.unread.watch(ben.circle.id);

    await say(ada, 'Dinner!');
    await ben.sync();

    expect(chatNoticesOf(ben)).toEqual([]);
  });

  it('count when the chat was left open in the background', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.chat.unread.watch(ben.circle.id);
    ben.ports.lifecycle.setVisibility('background');

    await say(ada, 'Dinner!');

    await expect.poll(() => unreadOf(ben)).toBe(1);
  });

  it('leave the notification shade once the chat is opened', async () => {
    const [ada, ben] = await world.circleOf(2);
    await say(ada, 'Dinner!');
    await ben.sync();

    ben.app.chat.unread.watch(ben.circle.id);

    expect(ben.ports.notifier.tray.has(chatNoticesOf(ben)[0].id)).toBe(false);
  });
});

describe('a system line', () => {
  it('tells of a join', async () => {
    const [ada] = await world.circleOf(2);

    expect(linesOf(ada)).toContain('Ben joined');
  });

  it('tells who removed whom', async () => {
    const [ada, ben, cleo] = await world.circleOf(3);

    await ada.app.membership.remove(ada.circle.id, ada.memberIdOf(cleo));

    await expect.poll(() => linesOf(ben)).toContain('Ada removed Cleo');
  });

  it('tells who left', async () => {
    const [ada, ben] = await world.circleOf(2);

    await ben.app.membership.leave(ben.circle.id);

    await expect.poll(() => linesOf(ada)).toContain('Ben left');
  });

  it('tells of a lost phone', async () => {
    const [ada, ben] = await world.circleOf(2);

    await ada.app.membership.setLost(ada.circle.id, ada.memberIdOf(ben), true);

    await expect.poll(() => linesOf(ben)).toContain('Ada marked your phone lost');
  });

  it('tells of a new place', async () => {
    const [ada, ben] = await world.circleOf(2);

    await addPlace([ada]);

    await expect.poll(() => linesOf(ben)).toContain('Ada added the place Home');
  });

  it('tells of an SOS once, however often its record comes', async () => {
    const [ada, ben] = await world.circleOf(2);
    const id = ada.app.newId();
    const body = { kind: 'sos', ts: world.clock.now(), location: null };
    ada.app.records.send(ALERT_RECORD, {
      circleId: ada.circle.id,
      id,
      body,
      subject: { id, effect: 'set' },
    });
    await ada.settle();

    await say(ada, 'Help');
    await ben.sync();

    expect(linesOf(ben).filter((line) => line === 'Ada sent an SOS')).toHaveLength(1);
  });
});
