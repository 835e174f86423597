import { DAY_MS, parseFrame, ReceiptVerdict, Refusal, type Clock } from '@homeport/shared';
import { z } from 'zod';
import type { Verifier } from '../src/billing/verifier';

/** A fake receipt is this as JSON. It says what it likes, and only the fake verifier believes it. */
export const FakePurchase = ReceiptVerdict.extend({
  id: z.string(),
  replacesId: z.string().optional(),
});
export type FakePurchase = z.infer<typeof FakePurchase>;

export function periodMsOf(productId: string): number {
  return (productId === 'homeport.yearly' ? 365 : 30) * DAY_MS;
}

/** What has become of a purchase that was left alone: it has renewed, or run out. */
export function asOf(purchase: FakePurchase, now: number): FakePurchase {
  const { productId, expiresAt, status, willRenew } = purchase;
  if (now < expiresAt) return purchase;
  if (status !== 'active' || !willRenew) return { ...purchase, status: 'expired' };
  return asOf({ ...purchase, expiresAt: expiresAt + periodMsOf(productId) }, now);
}

export interface FakeVerifier extends Verifier {
  /** A slow store never answers. */
  mood: 'working' | 'slow' | 'refusing';
  /** The calls that a slow store is sitting on. */
  waiting: number;
  /** What the store knows of a purchase that its receipt does not say, by the purchase's id. */
  news: Map<string, Partial<ReceiptVerdict>>;
  acknowledgedIds: Set<string>;
}

export function createFakeVerifier(clock: Clock): FakeVerifier {
  async function sitUntil(signal: AbortSignal): Promise<never> {
    verifier.waiting++;
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    verifier.waiting--;
    throw new Error('The fake store took too long');
  }

  const verifier: FakeVerifier = {
    mood: 'working',
    waiting: 0,
    news: new Map(),
    acknowledgedIds: new Set(),

    async verify(token, signal) {
      if (verifier.mood === 'slow') return sitUntil(signal);
      const stated = parseFrame(FakePurchase, token);
      if (!stated || verifier.mood === 'refusing') throw new Refusal('receipt_refused');

      const known = { ...stated, ...verifier.news.get(stated.id) };
      const { id, replacesId, ...verdict } = asOf(known, clock.now());
      const acknowledge = async (): Promise<void> => void verifier.acknowledgedIds.add(id);
      return { id, replacesId, verdict, acknowledge };
    },
  };
  return verifier;
}
