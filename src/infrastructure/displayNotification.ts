import notifee, {
  type AndroidChannel,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escapeText } from 'entities/escape';
import { Platform } from 'react-native';
import type { NotificationText } from '../domain/interfaces/notifications';

export interface NotificationContent {
  id: string;
  text: NotificationText;
  channel: AndroidChannel;
  android?: NotificationAndroid;
}

/** notifee parses the text as HTML on Android, and a clip's title comes from a web page. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeText(text) : text;
}

/** Displays or replaces the notification with this id. A press on it opens the app. */
export async function displayNotification({
  id,
  text,
  channel,
  android,
}: NotificationContent): Promise<void> {
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id,
    title: encodeText(text.title),
    body: encodeText(text.body),
    // notificationPresses uses postedAtMs to distinguish notifications that reuse an id.
    data: { postedAtMs: String(Date.now()) },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...android,
    },
    ios: { sound: 'default' },
  });
}
