import type { Notification } from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';

import type { PushEvent } from '../../pushGateway';

const ACCENT_COLOR = '#A8451A';

export interface NotificationPress {
  notificationId: string;
  token: string;
  data: string;
}

/** On Android, Notifee renders the title and the body as HTML. */
function encodeText(text: string, platform: PlatformOSType): string {
  if (platform !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

export function buildNotification(
  event: PushEvent,
  token: string,
  platform: PlatformOSType,
): Notification {
  return {
    id: event.id,
    title: encodeText(event.title, platform),
    body: encodeText(event.body, platform),
    data: { token, eventData: event.data },
    android: {
      channelId: event.channel,
      smallIcon: 'ic_notification',
      color: ACCENT_COLOR,
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: event.channel },
  };
}

/** Returns null for a notification that buildNotification did not create. */
export function mapNotificationPress(
  notification: Notification | undefined,
): NotificationPress | null {
  const { token, eventData } = notification?.data ?? {};
  if (
    !notification?.id ||
    typeof token !== 'string' ||
    typeof eventData !== 'string'
  ) {
    return null;
  }
  return { notificationId: notification.id, token, data: eventData };
}
