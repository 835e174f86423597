import notifee, { AuthorizationStatus as NotificationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import BackgroundGeolocation, {
  AccuracyAuthorization,
  AuthorizationStatus,
  Permission,
} from 'react-native-background-geolocation';
import type { Grants, Permissions } from '../../ports/permissions';

export function createIosPermissions(): Permissions {
  return {
    async read() {
      const provider = await BackgroundGeolocation.getProviderState();
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return {
        location: locationGrant(provider.status),
        notifications: notificationGrant(authorizationStatus),
        isLocationOn: provider.enabled,
        isPrecise: provider.accuracyAuthorization === AccuracyAuthorization.Full,
        isBatteryRestricted: await BackgroundGeolocation.isPowerSaveMode(),
      };
    },

    async askLocation(level) {
      const locationAuthorizationRequest = level === 'always' ? 'Always' : 'WhenInUse';
      await BackgroundGeolocation.setConfig({ geolocation: { locationAuthorizationRequest } });
      await BackgroundGeolocation.requestPermission(Permission.Location).catch((reason) => {
        // A refusal comes as a rejection with the bare status.
        if (typeof reason !== 'number') throw reason;
      });
    },

    async askNotifications() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },

    // iOS lets an app open its own page of Settings and no other.
    openSettings: () => Linking.openSettings(),
  };
}

function locationGrant(status: number): Grants['location'] {
  if (status === AuthorizationStatus.Always) return 'always';
  if (status === AuthorizationStatus.WhenInUse) return 'whenInUse';
  return status === AuthorizationStatus.NotDetermined ? 'unasked' : 'denied';
}

function notificationGrant(status: NotificationStatus): Grants['notifications'] {
  if (status === NotificationStatus.NOT_DETERMINED) return 'unasked';
  return status === NotificationStatus.DENIED ? 'denied' : 'granted';
}
