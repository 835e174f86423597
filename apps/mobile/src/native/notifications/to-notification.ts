import {
  AndroidCategory,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notice, NoticeAction } from '../../ports/notifier';
import { ALARM_FILL, LIGHT } from '../../theme/palettes';
import { CHANNELS } from './channels';

const OPEN_THE_APP = { id: 'default' };

/** iOS takes a notice's buttons from a category, so each set of buttons has one. */
export function categoryIdOf(actions: NoticeAction[]): string {
  return actions.map(({ id }) => id).join('+');
}

export function toNotification(notice: Notice): Notification {
  const { id, title, body } = notice;
  const data = { destination: JSON.stringify(notice.destination) };
  return Platform.OS === 'ios'
    ? { id, data, title, body, ios: forIos(notice) }
    : { id, data, title: asHtml(title), body: asHtml(body), android: forAndroid(notice) };
}

// The library refuses some options that are present but undefined, hence the spreads.

function forIos({ channel, actions = [] }: Notice): NotificationIOS {
  return {
    threadId: channel,
    sound: channel === 'alerts' ? 'alarm.wav' : 'default',
    interruptionLevel: channel === 'alerts' || channel === 'requests' ? 'timeSensitive' : 'active',
    ...(actions.length > 0 && { categoryId: categoryIdOf(actions) }),
  };
}

function forAndroid({ channel, body, actions = [], isFullScreen }: Notice): NotificationAndroid {
  return {
    channelId: CHANNELS[channel].id,
    smallIcon: 'ic_notification',
    color: channel === 'alerts' ? ALARM_FILL.fill : LIGHT.action,
    showTimestamp: true,
    pressAction: OPEN_THE_APP,
    actions: actions.map(({ id, title }) => ({ title, pressAction: { id } })),
    ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) } }),
    // Do Not Disturb lets alarms through unless its owner says otherwise.
    ...(channel === 'alerts' && { category: AndroidCategory.ALARM }),
    ...(isFullScreen && { fullScreenAction: OPEN_THE_APP }),
  };
}

/** On Android the library reads text as HTML, and what people type must stay text. */
function asHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}
