import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { createMMKV } from 'react-native-mmkv';
import type { Grants, Permissions } from '../../ports/permissions';

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
const FIRST_API_WITH_NOTIFICATION_PROMPT = 33;

export function createAndroidPermissions(): Permissions {
  // Android does not tell a refusal from a question never asked. The answer is about this phone,
  // so it is kept out of the storage that moves to a new one.
  const asked = createMMKV({ id: 'asked-permissions' });
  const hasNotificationPrompt = Number(Platform.Version) >= FIRST_API_WITH_NOTIFICATION_PROMPT;

  async function locationGrant(): Promise<Grants['location']> {
    if (await PermissionsAndroid.check(BACKGROUND)) return 'always';
    if (await PermissionsAndroid.check(COARSE)) return 'whenInUse';
    return asked.contains(COARSE) ? 'denied' : 'unasked';
  }

  async function notificationGrant(): Promise<Grants['notifications']> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked('alerts')) ? 'denied' : 'granted';
    }
    return hasNotificationPrompt && !asked.contains(NOTIFICATIONS) ? 'unasked' : 'denied';
  }

  return {
    read: async () => ({
      location: await locationGrant(),
      notifications: await notificationGrant(),
      isLocationOn: (await BackgroundGeolocation.getProviderState()).enabled,
      isPrecise: await PermissionsAndroid.check(FINE),
      isBatteryRestricted: await notifee.isBatteryOptimizationEnabled(),
    }),

    async askLocation(level) {
      await PermissionsAndroid.requestMultiple(level === 'always' ? [BACKGROUND] : [COARSE, FINE]);
      asked.set(COARSE, true);
    },

    async askNotifications() {
      if (hasNotificationPrompt) await PermissionsAndroid.request(NOTIFICATIONS);
      asked.set(NOTIFICATIONS, true);
    },

    openSettings(page) {
      switch (page) {
        case 'app':
          return Linking.openSettings();
        case 'location':
          return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
        case 'battery':
          return notifee.openBatteryOptimizationSettings();
      }
    },
  };
}
