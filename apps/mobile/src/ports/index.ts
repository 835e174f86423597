import type { Primitives, ScryptCost } from '@homeport/crypto';
import type { Clock } from '@homeport/shared';
import type { Accelerometer } from './accelerometer';
import type { Authenticator } from './authenticator';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Locator } from './locator';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { OtherApps } from './other-apps';
import type { Permissions } from './permissions';
import type { Push } from './push';
import type { Secrets } from './secrets';
import type { Storage } from './storage';

/** Everything that the app needs from a phone. An entry point hands all of it in. */
export interface Ports {
  platform: 'ios' | 'android';
  clock: Clock;
  primitives: Primitives;
  inviteCost: ScryptCost;
  secrets: Secrets;
  storage: Storage;
  network: Network;
  locator: Locator;
  permissions: Permissions;
  notifier: Notifier;
  lifecycle: Lifecycle;
  otherApps: OtherApps;
  haptics: Haptics;
  authenticator: Authenticator;
  push: Push;
  accelerometer: Accelerometer;
  /** For a fault that no screen can show. It stays on the phone. */
  reportError(error: unknown): void;
}
