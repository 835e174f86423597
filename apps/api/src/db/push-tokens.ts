import { and, eq } from 'drizzle-orm';
import type { PushToken } from '../push/push-sender';
import type { Database } from './database';
import { devices } from './schema/devices';

export async function savePushToken(db: Database, { deviceId, value }: PushToken): Promise<void> {
  await db.update(devices).set({ pushToken: value }).where(eq(devices.id, deviceId));
}

export async function findPushToken(db: Database, deviceId: string): Promise<string | undefined> {
  const [device] = await db
    .select({ token: devices.pushToken })
    .from(devices)
    .where(eq(devices.id, deviceId));
  return device?.token ?? undefined;
}

/** Leaves a newer token alone. */
export async function dropPushToken(db: Database, deviceId: string, dead: string): Promise<void> {
  await db
    .update(devices)
    .set({ pushToken: null })
    .where(and(eq(devices.id, deviceId), eq(devices.pushToken, dead)));
}
