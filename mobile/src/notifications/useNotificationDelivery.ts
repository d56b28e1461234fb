import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {
  type Notification,
  NOTIFICATION_PAGE_SIZE,
} from '@sameroll/contracts/notifications';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { useSheets } from '../components/SheetProvider';
import { useAccount } from '../context/AccountContext';
import { useDevice } from '../context/DeviceContext';
import { useNotifications } from '../features/activity/hooks/useNotifications';
import {
  getSubjectRoute,
  type SubjectRoute,
} from '../features/activity/lib/subjectRoute';
import { useIsLocked } from '../features/limits/hooks/useIsLocked';
import { buildPushEvents } from './buildPushEvents';
import { DeliveryLog } from './DeliveryLog';

/** Null until the gateway is registered, which includes the permission prompt. */
function useDeliveryLog(): DeliveryLog | null {
  const { signInId, storage } = useAccount();
  const { pushGateway } = useDevice();
  const [deliveryLog, setDeliveryLog] = useState<DeliveryLog | null>(null);

  useEffect(() => {
    void pushGateway
      .register(signInId)
      .then(() => DeliveryLog.loadLog(storage))
      .then(setDeliveryLog);
  }, [pushGateway, signInId, storage]);

  return deliveryLog;
}

/** Shows each unread notification once through PushGateway, and opens the subject of one that is pressed. */
export function useNotificationDelivery(): void {
  const { pushGateway, appLifecycle } = useDevice();
  const { closeSheet } = useSheets();
  const navigation = useContext(NavigationContainerRefContext);
  const deliveryLog = useDeliveryLog();
  const isLocked = useIsLocked();
  const { data: notifications } = useNotifications();

  function isCurrentRoute({ name, params }: SubjectRoute): boolean {
    const route = navigation?.getCurrentRoute();
    return (
      route?.name === name &&
      JSON.stringify(route.params) === JSON.stringify(params)
    );
  }

  function isInOpenChat(notification: Notification): boolean {
    return (
      notification.chatId !== null &&
      appLifecycle.isForeground() &&
      isCurrentRoute(getSubjectRoute(notification))
    );
  }

  const showNotifications = useEffectEvent((candidates: Notification[]) => {
    const selected = candidates.filter(
      notification =>
        !notification.isRead &&
        // A screenshot is always announced: its Instant can be far up the thread.
        (notification.kind === 'instant_screenshot' ||
          !isInOpenChat(notification)),
    );
    buildPushEvents(selected).forEach(event => void pushGateway.show(event));
  });

  const openSubject = useEffectEvent((route: SubjectRoute) => {
    closeSheet();
    if (!isCurrentRoute(route)) {
      // navigate() would reuse an open screen of that name, with the text typed for another chat or post.
      navigation?.dispatch(StackActions.push(route.name, route.params));
    }
  });

  useEffect(() => {
    if (deliveryLog && notifications && !isLocked) {
      // Later pages are history that the user scrolled to.
      showNotifications(
        deliveryLog.recordNotifications(
          notifications.slice(0, NOTIFICATION_PAGE_SIZE),
        ),
      );
    }
  }, [deliveryLog, notifications, isLocked]);

  useEffect(
    () =>
      pushGateway.subscribeToPresses(data =>
        openSubject(JSON.parse(data) as SubjectRoute),
      ),
    [pushGateway],
  );
}
