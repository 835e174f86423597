import { SECOND_MS } from '@homeport/shared';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { Destination } from '../../notifications/destination';
import type { Notice, NoticeAction, NoticePress, Notifier } from '../../ports/notifier';
import type { Launching } from '../launching';
import { stayAwake } from '../stay-awake';
import { CHANNELS } from './channels';
import { categoryIdOf, toNotification } from './to-notification';

/** The library refuses a time that has passed by the moment it looks. */
const SOONEST_MS = 5 * SECOND_MS;

export function createNativeNotifier({ whenStarted, onNewWindow }: Launching): Notifier {
  let hearPress: ((press: NoticePress) => Promise<void>) | undefined;

  async function press(notification: Notification | undefined, actionId?: string): Promise<void> {
    const json = notification?.data?.destination;
    if (typeof json !== 'string') return;
    const destination = Destination.parse(JSON.parse(json));
    await whenStarted();
    await stayAwake(() => hearPress?.({ destination, actionId }));
  }

  async function hear({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await press(detail.notification);
    if (type === EventType.ACTION_PRESS) await press(detail.notification, detail.pressAction?.id);
  }

  async function hearLaunchingTap(): Promise<void> {
    const tap = await notifee.getInitialNotification();
    if (tap) await press(tap.notification);
  }

  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);
  // iOS holds the tap that launched the app, and delivers it as an event.
  if (Platform.OS === 'android') onNewWindow(hearLaunchingTap);

  return {
    async show(notice) {
      await notifee.displayNotification(await prepare(notice));
    },

    async schedule(notice, ts) {
      await notifee.createTriggerNotification(await prepare(notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(ts, Date.now() + SOONEST_MS),
        // An exact alarm needs a permission, and is silently dropped without it.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: (listener) => (hearPress = listener),
  };
}

/** Each platform ignores the call that is meant for the other. */
async function prepare(notice: Notice): Promise<Notification> {
  await notifee.createChannel(CHANNELS[notice.channel]);
  if (notice.actions?.length) await addCategory(notice.actions);
  return toNotification(notice);
}

async function addCategory(actions: NoticeAction[]): Promise<void> {
  const id = categoryIdOf(actions);
  const others = (await notifee.getNotificationCategories())
    .filter((category) => category.id !== id)
    .map((category) => ({ id: category.id, actions: (category.actions ?? []).map(plainAction) }));
  await notifee.setNotificationCategories([...others, { id, actions }]);
}

/** The library reads an action back with `input: false`, which it then takes for a text field. */
function plainAction({ id, title }: NoticeAction): NoticeAction {
  return { id, title };
}
