import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';
import type { Channel } from '../../ports/notifier';

/** Android fixes a channel's sound and importance when it is made. A change needs a new id. */
export const CHANNELS: Record<Channel, AndroidChannel> = {
  alerts: {
    id: 'alerts',
    name: 'SOS and crash alerts',
    importance: AndroidImportance.HIGH,
    sound: 'alarm',
    vibrationPattern: [100, 700, 200, 700, 200, 700],
  },
  requests: {
    id: 'requests',
    name: 'Requests and check-ins',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  places: {
    id: 'places',
    name: 'Arrivals and departures',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  chat: { id: 'chat', name: 'Chat', importance: AndroidImportance.HIGH, sound: 'default' },
  circle: {
    id: 'circle',
    name: 'Circle news and birthdays',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};
