import { describe, expect, it } from 'vitest';
import { deriveInviteKeys, INVITE_COST, openInvite, sealInvite } from './invite-seal';
import { primitives } from './testing/node-primitives';

const CHEAP = { N: 16, r: 1, p: 1 };
const keysFor = (code, date, cost = CHEAP) =>
  deriveInviteKeys(primitives, code, Date.parse(date), cost);

describe('an invite', () => {
  it('opens with its code, at the real cost', async () => {
    const keys = await keysFor('ABCD1234', '2027-03-10T08:00Z', INVITE_COST);

    expect(openInvite(primitives, keys, sealInvite(primitives, keys, 'hello'))).toBe('hello');
  });

  it('does not open with another code', async () => {
    const sealed = sealInvite(primitives, await keysFor('ABCD1234', '2027-03-10T08:00Z'), 'hello');

    expect(
      openInvite(primitives, await keysFor('ABCD1235', '2027-03-10T08:00Z'), sealed),
    ).toBeUndefined();
  });

  it('has the same keys all day', async () => {
    expect(await keysFor('ABCD1234', '2027-03-10T00:00Z')).toEqual(
      await keysFor('ABCD1234', '2027-03-10T23:59Z'),
    );
  });

  it('has other keys the next day', async () => {
    expect(await keysFor('ABCD1234', '2027-03-10T23:59Z')).not.toEqual(
      await keysFor('ABCD1234', '2027-03-11T00:00Z'),
    );
  });
});
