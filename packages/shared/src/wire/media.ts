import { z } from 'zod';
import { CircleParams } from './circles';
import { Id } from './fields';
import { Refusal } from './refusals';

export const MEGABYTE = 1_000_000;
export const MEDIA_CONTENT_TYPE = 'application/octet-stream';

/** The server is told which, because photos need a subscription. */
export const MediaKind = z.enum(['photo', 'voice']);
export type MediaKind = z.infer<typeof MediaKind>;

/** Of one file, once it is encrypted. */
export const MAX_MEDIA_BYTES: Record<MediaKind, number> = { photo: 4 * MEGABYTE, voice: MEGABYTE };

/** What a circle may upload in any run of so many days. Nothing is ever deleted to make room. */
export const MEDIA_QUOTA = { days: 30, bytes: 500 * MEGABYTE, files: 5000 } as const;

export const MediaParams = CircleParams.extend({ mediaId: Id });
export const MediaQuery = z.object({ kind: MediaKind });

export function requireMediaFits(kind: MediaKind, sealed: Uint8Array): void {
  if (sealed.length <= MAX_MEDIA_BYTES[kind]) return;
  const noun = kind === 'photo' ? 'photo' : 'voice note';
  throw new Refusal('too_large', `A ${noun} can be up to ${MAX_MEDIA_BYTES[kind] / MEGABYTE} MB.`);
}
