import { Bytes32, Id, MINUTE_MS, Timestamp } from '@homeport/shared';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';
import { BAR_COUNT, TALLEST_BAR } from './waveform';

const MAX_TEXT_LENGTH = 4000;
export const MIN_VOICE_MS = 500;
export const MAX_VOICE_MS = 2 * MINUTE_MS;

const MediaRef = z.object({ id: Id, key: Bytes32, hash: Bytes32 });

const Content = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('text'),
    text: z
      .string()
      .trim()
      .min(1, 'Write a message first.')
      .max(MAX_TEXT_LENGTH, `A message can have up to ${MAX_TEXT_LENGTH} characters.`),
  }),
  z.object({
    type: z.literal('photo'),
    mediaRef: MediaRef,
    width: z.number().positive(),
    height: z.number().positive(),
  }),
  z.object({
    type: z.literal('voice'),
    mediaRef: MediaRef,
    durationMs: z.number().positive().max(MAX_VOICE_MS),
    waveform: z.array(z.int().min(0).max(TALLEST_BAR)).max(BAR_COUNT),
  }),
]);
export type Content = z.infer<typeof Content>;
export type ContentOf<Type extends Content['type']> = Extract<Content, { type: Type }>;

export const MESSAGE_RECORD = recordKind(
  'message',
  z.object({ writtenTs: Timestamp, content: Content }),
);

/** A member has one reaction to a message. A later one replaces it, and `null` takes it back. */
export const REACTION_RECORD = recordKind(
  'reaction',
  z.object({ messageId: Id, emoji: z.string().min(1).max(16).nullable() }),
);
