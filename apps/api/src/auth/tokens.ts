import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '@homeport/shared';
import type { Database } from '../db/database';
import { findDeviceId } from '../db/devices';

const TOKEN_BYTES = 32;

export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Only the hash is stored, so a copy of the database lets no one act as a device. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64');
}

export async function requireDeviceId(db: Database, token: string): Promise<string> {
  const deviceId = await findDeviceId(db, hashToken(token));
  if (!deviceId) throw new Refusal('unauthorized');
  return deviceId;
}
