import { buildTextMessage } from '../../../../../dev/testing/messageFixtures';
import { buildThreadRows } from './threadRows';

test('labels the first message of each local day', () => {
  const messages = [
    '2020-05-03T10:00',
    '2020-05-03T23:59',
    '2020-05-04T00:01',
  ].map((localTime, index) =>
    buildTextMessage(index, { createdAt: new Date(localTime).toISOString() }),
  );

  const rows = buildThreadRows(messages, [], 'rosa');

  expect(rows.map(row => row.isNewDay)).toEqual([true, false, true]);
});

test('starts a run at each change of sender', () => {
  const messages = ['maya', 'maya', 'theo'].map((senderId, index) =>
    buildTextMessage(index, { senderId }),
  );

  const rows = buildThreadRows(messages, [], 'rosa');

  expect(rows.map(row => row.isFirstOfRun)).toEqual([true, false, true]);
});

test('omits a pending message that the socket has already delivered', () => {
  const message = buildTextMessage(1);
  const pendingMessage = { id: message.id, payload: {} };

  const rows = buildThreadRows([message], [pendingMessage], 'maya');

  expect(rows.map(row => row.entry)).toEqual([message]);
});

test('gives the first row no day label while older messages exist', () => {
  const [row] = buildThreadRows([buildTextMessage(9)], [], 'rosa', true);

  expect(row.isNewDay).toBe(false);
});
