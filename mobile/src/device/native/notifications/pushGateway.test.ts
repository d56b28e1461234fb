import notifee, { EventType } from '@notifee/react-native';

import { buildNotification } from './notificationMapping';
import { createPushGateway } from './pushGateway';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { DEFAULT: 3, HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  cancelAllNotifications: jest.fn(),
  createChannels: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const event = {
  id: 'n1',
  channel: 'messages',
  title: 'Sam',
  body: 'Hi',
  data: 'chat',
};
const notification = buildNotification(event, 'token', 'ios');
const listener = jest.fn();
let gateway;

beforeEach(() => {
  jest.clearAllMocks();
  gateway = createPushGateway();
});

function emitEvent(type) {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  handleEvent({ type, detail: { notification } });
}

test('reports a press on a notification of the registered sign-in', async () => {
  gateway.subscribeToPresses(listener);
  await gateway.register('token');

  emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledWith('chat');
});

test('ignores a press on a notification of an earlier sign-in', async () => {
  gateway.subscribeToPresses(listener);
  await gateway.register('newerToken');

  emitEvent(EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a dismissal', async () => {
  gateway.subscribeToPresses(listener);
  await gateway.register('token');

  emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app to a later subscriber', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await gateway.register('token');

  gateway.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith('chat');
});

test('reports the launching press once when it also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  gateway.subscribeToPresses(listener);
  await gateway.register('token');

  emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('tags a displayed notification with the registered token', async () => {
  await gateway.register('token');

  await gateway.show(event);

  expect(notifee.displayNotification).toHaveBeenCalledWith(notification);
});

test('displays nothing after unregister', async () => {
  await gateway.register('token');
  await gateway.unregister();

  await gateway.show(event);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
