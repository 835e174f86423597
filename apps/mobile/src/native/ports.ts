import { INVITE_COST } from '@homeport/crypto';
import { systemClock } from '@homeport/shared';
import { Platform } from 'react-native';
import type { Ports } from '../ports';
import type { Storage } from '../ports/storage';
import { createAccelerometer } from './accelerometer';
import { createNativeAuthenticator } from './authenticator';
import { createNativeBilling } from './billing';
import { createNativeCompass } from './compass';
import { createFiles } from './files';
import { createNativeHaptics } from './haptics';
import { createKeychain } from './keychain';
import type { Launching } from './launching';
import { createNativeLifecycle } from './lifecycle';
import { createLocalNetwork } from './local-network';
import { createNativeLocator } from './location/locator';
import { createMicrophone } from './microphone';
import { createNativeNetwork } from './network';
import { createNativeNotifier } from './notifications/notifier';
import { createNativeOtherApps } from './other-apps';
import { createAndroidPermissions } from './permissions/android-permissions';
import { createIosPermissions } from './permissions/ios-permissions';
import { createPhotoPicker } from './photo-picker';
import { createNativePrimitives } from './primitives';
import { createNativePush } from './push';
import { createSpeaker } from './speaker';
import Device from './specs/NativeDevice';
import PhoneUse from './specs/NativePhoneUse';
import { openStorage } from './storage';
import { createNativeWidgets } from './widgets';

export interface PhonePorts extends Omit<Ports, 'storage'> {
  /** The one port that can fail to open, and so is tried again. */
  openStorage(): Promise<Storage>;
}

/** The real adapter of every port. Call it once: adapters start listening to the phone. */
export function createNativePorts(launching: Launching): PhonePorts {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const primitives = createNativePrimitives();
  const secrets = createKeychain('secrets');
  const reportError = console.error;

  return {
    platform,
    primitives,
    secrets,
    reportError,
    clock: systemClock,
    inviteCost: INVITE_COST,
    openStorage: () => openStorage(secrets, primitives),
    network: createNativeNetwork(Device.buildSettings().serverUrl),
    localNetwork: createLocalNetwork(reportError),
    locator: createNativeLocator(launching),
    permissions: platform === 'ios' ? createIosPermissions() : createAndroidPermissions(),
    notifier: createNativeNotifier(launching),
    lifecycle: createNativeLifecycle(launching),
    otherApps: createNativeOtherApps(),
    haptics: createNativeHaptics(),
    authenticator: createNativeAuthenticator(),
    push: createNativePush(launching),
    accelerometer: createAccelerometer(platform, reportError),
    compass: createNativeCompass(),
    phoneUse: PhoneUse,
    billing: createNativeBilling(),
    files: createFiles(),
    photoPicker: createPhotoPicker(),
    microphone: createMicrophone(),
    speaker: createSpeaker(),
    widgets: createNativeWidgets(),
  };
}
