import type { PushPriority } from '@homeport/shared';

export type PushKind = 'alert' | 'alert_news' | 'lost' | 'request' | 'place' | 'chat' | 'circle';

export interface PushMessage {
  priority: PushPriority;
  kind: PushKind;
  /** The id of the record that the phone should fetch. */
  ciphertextRef: string;
}

export interface PushToken {
  deviceId: string;
  /** Null for a device that takes no pushes. */
  value: string | null;
}

export interface PushSender {
  /** Rejects if the push should be tried again. */
  send(deviceId: string, message: PushMessage): Promise<void>;
  /** Replaces the device's token. */
  register(token: PushToken): Promise<void>;
}
