import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import type { PickedPhoto } from '../ports/photo-picker';
import type { Media } from './media';
import { MESSAGE_RECORD, MIN_VOICE_MS, REACTION_RECORD, type Content } from './message';
import type { Outgoing } from './outgoing';
import type { VoiceNote } from './recorder';

/** All of it works offline. Each way to send gives the message's id. */
export interface Sender {
  sendText(circleId: string, text: string): string;
  sendPhoto(circleId: string, photo: PickedPhoto): string;
  sendVoice(circleId: string, note: VoiceNote): string;
  react(circleId: string, messageId: string, emoji: string | null): void;
  /** For a message that has failed. */
  retry(circleId: string, messageId: string): void;
  discard(circleId: string, messageId: string): void;
}

export function createSender(core: Core, media: Media, outgoing: Outgoing): Sender {
  const { clock, records, outbox } = core;

  function send(circleId: string, content: Content): string {
    const body = { writtenTs: clock.now(), content };
    return records.send(MESSAGE_RECORD, { circleId, body, push: 'normal' });
  }

  return {
    sendText: (circleId, text) => send(circleId, { type: 'text', text }),

    sendPhoto(circleId, { bytes, width, height }) {
      const mediaRef = media.attach(circleId, 'photo', bytes);
      return send(circleId, { type: 'photo', mediaRef, width, height });
    },

    sendVoice(circleId, { sound, durationMs, waveform }) {
      if (durationMs < MIN_VOICE_MS) throw new UserError('That was too short to send.');
      const mediaRef = media.attach(circleId, 'voice', sound);
      return send(circleId, { type: 'voice', mediaRef, durationMs, waveform });
    },

    react(circleId, messageId, emoji) {
      records.send(REACTION_RECORD, { circleId, body: { messageId, emoji } });
    },

    retry(circleId, messageId) {
      const item = outgoing.findUnsent(circleId, messageId);
      if (item?.refusal) outbox.retry(item);
    },

    discard(circleId, messageId) {
      const item = outgoing.findUnsent(circleId, messageId);
      if (!item?.refusal) return;
      outbox.discard(item);
      media.dropAttachmentOf(item);
    },
  };
}
