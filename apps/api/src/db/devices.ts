import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type Registration } from '@homeport/shared';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from './database';
import { publish } from './news';
import { prepared } from './prepared';
import { members } from './schema/circles';
import { challenges, devices } from './schema/devices';

const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;

export async function createChallenge(db: Database, now: number): Promise<string> {
  const id = randomUUID();
  await db.insert(challenges).values({ id, expiresAt: now + CHALLENGE_LIFE_MS });
  return id;
}

export async function spendChallenge(db: Database, id: string, now: number): Promise<boolean> {
  const spent = await db
    .delete(challenges)
    .where(and(eq(challenges.id, id), gt(challenges.expiresAt, now)))
    .returning();
  return spent.length > 0;
}

export async function deleteExpiredChallenges(db: Database, now: number): Promise<void> {
  await db.delete(challenges).where(lte(challenges.expiresAt, now));
}

/** False if the id is known under other keys: ids are public, so they prove nothing. */
export async function saveDevice(
  db: Database,
  { deviceId, sealKey, signKey }: Registration,
  tokenHash: string,
  now: number,
): Promise<boolean> {
  const saved = await db
    .insert(devices)
    .values({ id: deviceId, sealKey, signKey, tokenHash, createdAt: now })
    .onConflictDoUpdate({
      target: devices.id,
      set: { tokenHash },
      setWhere: and(eq(devices.signKey, signKey), eq(devices.sealKey, sealKey)),
    })
    .returning({ id: devices.id });
  return saved.length > 0;
}

const deviceOfToken = prepared('device of token', (db) =>
  db
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findDeviceId(db: Database, tokenHash: string): Promise<string | undefined> {
  const [device] = await deviceOfToken(db).execute({ tokenHash });
  return device?.id;
}

export function savePause(
  db: Database,
  deviceId: string,
  pausedUntil: number | null,
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(devices).set({ pausedUntil }).where(eq(devices.id, deviceId));
    const seats = await tx.select().from(members).where(eq(members.deviceId, deviceId));
    for (const { circleId } of seats) await publish(tx, { kind: 'change', circleId });
  });
}
