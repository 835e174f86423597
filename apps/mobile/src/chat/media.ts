import { openMedia, sealMedia, type MediaRef } from '@homeport/crypto';
import { requireMediaFits, type MediaKind } from '@homeport/shared';
import { base64 } from '@scure/base';
import type { Core } from '../core/create-core';
import { UserError } from '../core/errors';
import { circleKey } from '../store/stores';
import type { RecordItem } from '../ws/outbox-item';
import { downloadMedia, uploadMedia, type MediaAddress } from './media-api';
import { MESSAGE_RECORD } from './message';

/** Photos and voice notes. They rest on the phone only in their sealed form. */
export interface Media {
  /** Seals the file, and keeps it for the message that will carry its reference. */
  attach(circleId: string, kind: MediaKind, plain: Uint8Array): MediaRef;
  open(circleId: string, ref: MediaRef): Promise<Uint8Array>;
  /** For a message that will not be sent after all. */
  dropAttachmentOf(item: RecordItem): void;
}

/** The only copy is in storage, which the system never empties and a phone transfer carries. */
function unsentKey({ circleId, id }: MediaAddress): string {
  return circleKey(circleId, 'chat/unsent-media', id);
}

function cacheName({ circleId, id }: MediaAddress): string {
  return `${circleId}.${id}`;
}

function attachmentOf({
  circleId,
  body,
}: RecordItem): (MediaAddress & { kind: MediaKind }) | undefined {
  const content = MESSAGE_RECORD.body.safeParse(body).data?.content;
  if (!content || content.type === 'text') return undefined;
  return { circleId, id: content.mediaRef.id, kind: content.type };
}

export function createMedia({ ports, stores, events, tasks, api, outbox }: Core): Media {
  const { files, primitives } = ports;

  function readUnsent(address: MediaAddress): Uint8Array | undefined {
    const stored = stores.read<string>(unsentKey(address));
    return stored === undefined ? undefined : base64.decode(stored);
  }

  async function uploadAttachmentOf(item: RecordItem): Promise<void> {
    const attachment = attachmentOf(item);
    const sealed = attachment && readUnsent(attachment);
    if (!attachment || !sealed) return;
    await uploadMedia(api, attachment, attachment.kind, sealed);
    tasks.run(files.write(cacheName(attachment), sealed));
    stores.remove(unsentKey(attachment));
  }

  async function emptyCacheOf(circleId: string): Promise<void> {
    for (const name of await files.names()) if (name.startsWith(circleId)) await files.remove(name);
  }

  outbox.prepare('message', uploadAttachmentOf);
  events.on('circleForgotten', (circleId) => tasks.run(emptyCacheOf(circleId)));

  return {
    attach(circleId, kind, plain) {
      const { ref, sealed } = sealMedia(primitives, plain);
      requireMediaFits(kind, sealed);
      stores.write(unsentKey({ circleId, id: ref.id }), base64.encode(sealed));
      return ref;
    },

    async open(circleId, ref) {
      const address = { circleId, id: ref.id };
      const kept = readUnsent(address) ?? (await files.read(cacheName(address)));
      const opened = kept && openMedia(primitives, ref, kept);
      if (opened) return opened;

      const sealed = await downloadMedia(api, address);
      const plain = openMedia(primitives, ref, sealed);
      if (!plain) throw new UserError("That didn't arrive in one piece. Try again.");
      tasks.run(files.write(cacheName(address), sealed));
      return plain;
    },

    dropAttachmentOf(item) {
      const attachment = attachmentOf(item);
      if (attachment) stores.remove(unsentKey(attachment));
    },
  };
}
