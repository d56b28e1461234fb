import { buildNotification, mapNotificationPress } from './notificationMapping';

const event = {
  id: 'n1',
  channel: 'messages',
  title: '<b>Sam</b>',
  body: 'fish & chips\n<3',
  data: '{"chatId":"c1"}',
};

test('escapes HTML on Android', () => {
  expect(buildNotification(event, 'token', 'android')).toMatchObject({
    title: '&lt;b&gt;Sam&lt;/b&gt;',
    body: 'fish &amp; chips<br>&lt;3',
  });
});

test('leaves the text unchanged on iOS', () => {
  expect(buildNotification(event, 'token', 'ios')).toMatchObject({
    title: event.title,
    body: event.body,
  });
});

test('recovers the token and the data from a pressed notification', () => {
  expect(
    mapNotificationPress(buildNotification(event, 'token', 'ios')),
  ).toEqual({ notificationId: 'n1', token: 'token', data: event.data });
});

test('ignores a notification without a token', () => {
  expect(mapNotificationPress({ id: 'n1' })).toBeNull();
});
