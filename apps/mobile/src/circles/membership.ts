import { derivedId, KEY_BYTES } from '@homeport/crypto';
import { isRefusal, type LostChange, type NewCircle } from '@homeport/shared';
import { checked } from '../core/checked';
import type { Connected } from '../core/create-core';
import type { PhoneData } from '../core/phone-data';
import { NAME_RECORD } from './circle-records';
import { enterCircle } from './enter-circle';
import { forgetCircle } from './forget-circle';
import { Name } from './profile';
import { publishRotation } from './rotation';

/** Apart from `rename`, these need the server's answer, and fail while offline. */
export interface Membership {
  /** Gives the new circle's id. */
  create(name: string): Promise<string>;
  rename(circleId: string, name: string): void;
  remove(circleId: string, memberId: string): Promise<void>;
  leave(circleId: string): Promise<void>;
  setLost(circleId: string, memberId: string, isLost: boolean): Promise<void>;
}

export function createMembership(parts: Connected, phoneData: PhoneData): Membership {
  const { ports, stores, newId, api, circles, envelopes, records, snapshots } = parts;
  /** A circle that the server may have made although its reply never came. */
  const unconfirmed = stores.saved<{ circleId?: string }>('unconfirmed-circle', {});

  records.on(NAME_RECORD, ({ circleId, body }) => circles.update(circleId, { name: body.name }));

  function rename(circleId: string, typedName: string): void {
    const name = checked(Name, typedName);
    circles.update(circleId, { name });
    records.send(NAME_RECORD, {
      circleId,
      body: { name },
      subject: { id: derivedId(ports.primitives, 'circle name'), effect: 'set' },
    });
  }

  async function giveUpSeat(circleId: string): Promise<void> {
    try {
      await api.post(`/v1/circles/${circleId}/leave`, {});
    } catch (error) {
      if (!isRefusal(error, 'not_a_member')) throw error;
    }
  }

  return {
    rename,

    async create(typedName) {
      const name = checked(Name, typedName);
      const earlierId = unconfirmed.getState().circleId;
      if (earlierId && !circles.find(earlierId)) await giveUpSeat(earlierId);

      const [circleId, memberId] = [newId(), newId()];
      unconfirmed.setState({ circleId });
      await enterCircle(parts, {
        circle: { id: circleId, myId: memberId, name, keyVersion: 1, trustTs: 0, people: {} },
        keys: [ports.primitives.randomBytes(KEY_BYTES)],
        role: 'creator',
        claimSeat: (card) =>
          api.post('/v1/circles', { circleId, memberId, card } satisfies NewCircle),
      });
      unconfirmed.setState({ circleId: undefined });
      rename(circleId, name);
      return circleId;
    },

    remove: (circleId, memberId) =>
      snapshots.change(circleId, async (circle) => {
        const isSeated = circle.seats.some((seat) => seat.id === memberId);
        if (isSeated) await publishRotation(parts, circle, memberId);
      }),

    async leave(circleId) {
      await giveUpSeat(circleId);
      await forgetCircle(parts, circleId);
      if (circles.all().length === 0) await phoneData.erase();
    },

    setLost: (circleId, memberId, isLost) =>
      snapshots.change(circleId, async (circle) => {
        const notice = envelopes.seal(circle, 'lost', newId(), { memberId, isLost });
        const change: LostChange = { isLost, notice };
        await api.post(`/v1/circles/${circleId}/members/${memberId}/lost`, change);
      }),
  };
}
