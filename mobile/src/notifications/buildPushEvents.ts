import type { Notification } from '@sameroll/contracts/notifications';

import type { PushEvent } from '../device/pushGateway';
import {
  describeAction,
  getQuotedText,
} from '../features/activity/lib/describeNotification';
import {
  getSubjectRoute,
  type SubjectRoute,
} from '../features/activity/lib/subjectRoute';
import {
  formatNameList,
  getFirstName,
  isolateName,
} from '../utils/formatNames';

const MAX_SEPARATE_EVENT_COUNT = 3;
const ACTIVITY_ROUTE: SubjectRoute = { name: 'Activity', params: undefined };

function buildPushEvent(notification: Notification): PushEvent {
  const { collapseKey, actor, chatId } = notification;
  const action = describeAction(notification);
  const quotedText = getQuotedText(notification);
  return {
    id: collapseKey,
    channel: chatId ? 'messages' : 'activity',
    title: quotedText
      ? `${isolateName(actor.displayName)} ${action}`
      : actor.displayName,
    body: quotedText ?? action.charAt(0).toUpperCase() + action.slice(1),
    data: JSON.stringify(getSubjectRoute(notification)),
  };
}

function buildSummaryEvent(notifications: Notification[]): PushEvent {
  const namesById = new Map(
    notifications.map(({ actor }) => [actor.id, getFirstName(actor)]),
  );
  return {
    id: 'summary',
    channel: 'activity',
    title: 'While you were away',
    body: `New activity from ${formatNameList([...namesById.values()])}`,
    data: JSON.stringify(ACTIVITY_ROUTE),
  };
}

/** Takes notifications newest first, and returns events in the order to show them. A backlog becomes one summary. */
export function buildPushEvents(notifications: Notification[]): PushEvent[] {
  return notifications.length > MAX_SEPARATE_EVENT_COUNT
    ? [buildSummaryEvent(notifications)]
    : notifications.map(buildPushEvent).reverse();
}
