import type { Primitives, ScryptCost } from '@homeport/crypto';
import type { Clock } from '@homeport/shared';
import type { Accelerometer } from './accelerometer';
import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { Compass } from './compass';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { LocalNetwork } from './local-network';
import type { Locator } from './locator';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { OtherApps } from './other-apps';
import type { Permissions } from './permissions';
import type { PhoneUse } from './phone-use';
import type { PhotoPicker } from './photo-picker';
import type { Push } from './push';
import type { Secrets } from './secrets';
import type { Speaker } from './speaker';
import type { Storage } from './storage';
import type { Widgets } from './widgets';

/** Everything that the app needs from a phone. An entry point hands all of it in. */
export interface Ports {
  platform: 'ios' | 'android';
  clock: Clock;
  primitives: Primitives;
  inviteCost: ScryptCost;
  secrets: Secrets;
  storage: Storage;
  network: Network;
  localNetwork: LocalNetwork;
  locator: Locator;
  permissions: Permissions;
  notifier: Notifier;
  lifecycle: Lifecycle;
  otherApps: OtherApps;
  haptics: Haptics;
  authenticator: Authenticator;
  push: Push;
  accelerometer: Accelerometer;
  compass: Compass;
  billing: Billing;
  files: Files;
  photoPicker: PhotoPicker;
  microphone: Microphone;
  speaker: Speaker;
  phoneUse: PhoneUse;
  widgets: Widgets;
  /** For a fault that no screen can show. It stays on the phone. */
  reportError(error: unknown): void;
}
