import type { Primitives, ScryptCost } from '@homeport/crypto';
import type { Clock } from '@homeport/shared';
import type { Ports } from '../../src/ports';
import type { LocalNetwork } from '../../src/ports/local-network';
import type { Storage } from '../../src/ports/storage';
import { createStandInAccelerometer, type StandInAccelerometer } from './accelerometer';
import { createStandInAuthenticator, type StandInAuthenticator } from './authenticator';
import { createStandInBilling, type StandInBilling } from './billing';
import { createStandInCompass, type StandInCompass } from './compass';
import { createStandInFiles, type StandInFiles } from './files';
import { createStandInHaptics, type StandInHaptics } from './haptics';
import { createStandInLifecycle, type StandInLifecycle } from './lifecycle';
import { createStandInLocator, type StandInLocator } from './locator';
import { createStandInMicrophone, type StandInMicrophone } from './microphone';
import { createStandInNetwork, type StandInNetwork } from './network';
import { createStandInNotifier, type StandInNotifier } from './notifier';
import { createStandInOtherApps, type StandInOtherApps } from './other-apps';
import { createStandInPermissions, type StandInPermissions } from './permissions';
import { createStandInPhoneUse, type StandInPhoneUse } from './phone-use';
import { createStandInPhotoPicker, type StandInPhotoPicker } from './photo-picker';
import { createStandInPush, type StandInPush } from './push';
import { createStandInSpeaker, type StandInSpeaker } from './speaker';
import { createStandInSecrets } from './storage';
import { createStandInWidgets, type StandInWidgets } from './widgets';

const CHEAP_INVITES: ScryptCost = { N: 2 ** 4, r: 1, p: 1 };

/** A phone with no hardware. Each port has the controls that tests and the preview need. */
export interface StandIns extends Ports {
  network: StandInNetwork;
  locator: StandInLocator;
  permissions: StandInPermissions;
  notifier: StandInNotifier;
  lifecycle: StandInLifecycle;
  otherApps: StandInOtherApps;
  haptics: StandInHaptics;
  authenticator: StandInAuthenticator;
  push: StandInPush;
  accelerometer: StandInAccelerometer;
  compass: StandInCompass;
  billing: StandInBilling;
  files: StandInFiles;
  photoPicker: StandInPhotoPicker;
  microphone: StandInMicrophone;
  speaker: StandInSpeaker;
  phoneUse: StandInPhoneUse;
  widgets: StandInWidgets;
}

/** What differs between Node and a browser. */
export interface Host {
  serverUrl: string;
  clock: Clock;
  primitives: Primitives;
  WebSocket: typeof WebSocket;
  localNetwork: LocalNetwork;
  openStorage(name: string): Storage;
  reportError(error: unknown): void;
}

export function createStandIns(host: Host): StandIns {
  const { clock, primitives, reportError } = host;
  const files = createStandInFiles();
  const network = createStandInNetwork(host.serverUrl, host.WebSocket);
  const notifier = createStandInNotifier(clock);
  return {
    platform: 'android',
    clock,
    primitives,
    reportError,
    inviteCost: CHEAP_INVITES,
    secrets: createStandInSecrets(host.openStorage('secrets')),
    storage: host.openStorage('storage'),
    network,
    localNetwork: host.localNetwork,
    locator: createStandInLocator(clock),
    permissions: createStandInPermissions(),
    notifier,
    lifecycle: createStandInLifecycle(),
    otherApps: createStandInOtherApps(),
    haptics: createStandInHaptics(),
    authenticator: createStandInAuthenticator(),
    push: createStandInPush(network, notifier),
    accelerometer: createStandInAccelerometer(clock),
    compass: createStandInCompass(),
    billing: createStandInBilling(clock, host.openStorage('store account')),
    files,
    photoPicker: createStandInPhotoPicker(files),
    microphone: createStandInMicrophone(clock, files),
    speaker: createStandInSpeaker(clock, files),
    phoneUse: createStandInPhoneUse(),
    widgets: createStandInWidgets(),
  };
}
