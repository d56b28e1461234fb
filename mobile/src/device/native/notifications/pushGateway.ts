import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PushGateway } from '../../pushGateway';
import { enqueuePermissionPrompt } from '../permissionPromptQueue';
import {
  buildNotification,
  mapNotificationPress,
  type NotificationPress,
} from './notificationMapping';

const CHANNELS: AndroidChannel[] = [
  {
    id: 'messages',
    name: 'Messages and Instants',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: 'activity',
    name: 'Activity',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
];

export function createPushGateway(): PushGateway {
  const listeners = new Set<(data: string) => void>();
  let registeredToken: string | null = null;
  let channelCreation = Promise.resolve();
  // The press that launches the app arrives before the token and the listeners.
  let pendingPress: NotificationPress | null = null;
  // Notifee can report that press twice: as an event and as the initial notification.
  let lastPressedId: string | null = null;

  function deliverPendingPress() {
    if (!pendingPress || registeredToken === null || listeners.size === 0) {
      return;
    }
    const { token, data } = pendingPress;
    pendingPress = null;
    if (token === registeredToken) {
      listeners.forEach(listener => listener(data));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const press = mapNotificationPress(notification);
    if (press && press.notificationId !== lastPressedId) {
      lastPressedId = press.notificationId;
      pendingPress = press;
      deliverPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    async register(token) {
      registeredToken = token;
      channelCreation = notifee.createChannels(CHANNELS);
      await channelCreation;
      handlePress((await notifee.getInitialNotification())?.notification);
      deliverPendingPress();
      await enqueuePermissionPrompt(() => notifee.requestPermission());
    },

    async show(event) {
      // Android drops a notification whose channel does not exist yet.
      await channelCreation;
      if (event.id === lastPressedId) {
        lastPressedId = null;
      }
      if (registeredToken !== null) {
        await notifee.displayNotification(
          buildNotification(event, registeredToken, Platform.OS),
        );
      }
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      deliverPendingPress();
      return () => {
        listeners.delete(listener);
      };
    },

    async hasPermission() {
      const settings = await notifee.getNotificationSettings();
      return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async unregister() {
      registeredToken = null;
      await notifee.cancelAllNotifications();
    },
  };
}
