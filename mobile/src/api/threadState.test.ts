import { buildTextMessage } from '../../../dev/testing/messageFixtures';
import {
  addOlderPage,
  applyChanges,
  EMPTY_THREAD,
  listHistory,
  mergeMessages,
  resetToNewestPage,
  trimThread,
} from './threadState';

function buildPage(sequenceNumbers, nextCursor = null) {
  return {
    items: sequenceNumbers.map(number => buildTextMessage(number)),
    revision: Math.max(...sequenceNumbers),
    nextCursor,
  };
}

function buildThread(sequenceNumbers, nextCursor = null) {
  return resetToNewestPage(
    EMPTY_THREAD,
    buildPage(sequenceNumbers, nextCursor),
  );
}

function listSequenceNumbers(thread) {
  return listHistory(thread).map(message => message.sequenceNumber);
}

test('does not advance the catch-up cursor for a live message', () => {
  const thread = mergeMessages(buildThread([1]), [buildTextMessage(4)]);

  expect(thread.revision).toBe(1);
});

test('lists missed messages once and in order when a live one arrived first', () => {
  const thread = mergeMessages(buildThread([1]), [buildTextMessage(4)]);
  const changes = { ...buildPage([2, 3, 4]), hasMore: false, messageCount: 4 };

  expect(listSequenceNumbers(applyChanges(thread, changes))).toEqual([
    1, 2, 3, 4,
  ]);
});

test('accepts a catch-up that is older than a live message', () => {
  const thread = mergeMessages(buildThread([1]), [buildTextMessage(3)]);
  const changes = { ...buildPage([2]), hasMore: false, messageCount: 2 };

  expect(listSequenceNumbers(applyChanges(thread, changes))).toEqual([1, 2, 3]);
});

test('keeps the higher revision when the lower one arrives later', () => {
  const newerCopy = buildTextMessage(1, { revision: 5 });
  const olderCopy = buildTextMessage(1, { revision: 3 });

  const thread = mergeMessages(buildThread([1]), [newerCopy, olderCopy]);

  expect(thread.messages).toEqual([newerCopy]);
});

test('keeps the identity of a message that arrives twice', () => {
  const thread = buildThread([1]);

  const { messages } = mergeMessages(thread, [buildTextMessage(1)]);

  expect(messages[0]).toBe(thread.messages[0]);
});

test('does not list a changed message from before the loaded history', () => {
  const changedMessage = buildTextMessage(2, { revision: 10 });

  const thread = mergeMessages(buildThread([8, 9], '8'), [changedMessage]);

  expect(listSequenceNumbers(thread)).toEqual([8, 9]);
});

test('keeps a change that arrived while its older page was loading', () => {
  const changedMessage = buildTextMessage(2, { revision: 10 });
  const thread = mergeMessages(buildThread([8, 9], '8'), [changedMessage]);

  const [oldestMessage] = listHistory(addOlderPage(thread, buildPage([2])));

  expect(oldestMessage).toEqual(changedMessage);
});

test('requires a reset when the server counts other messages', () => {
  const changes = { items: [], revision: 2, hasMore: false, messageCount: 1 };

  expect(applyChanges(buildThread([1, 2]), changes)).toBeNull();
});

test('requires a reset when the changes exceed one page', () => {
  const changes = { ...buildPage([2]), hasMore: true, messageCount: 2 };

  expect(applyChanges(buildThread([1]), changes)).toBeNull();
});

test('keeps only messages newer than the page in a reset', () => {
  const thread = mergeMessages(buildThread([1, 2]), [buildTextMessage(9)]);

  const resetThread = resetToNewestPage(thread, buildPage([7, 8]));

  expect(listSequenceNumbers(resetThread)).toEqual([7, 8, 9]);
});

test('makes trimmed messages pageable again', () => {
  expect(trimThread(buildThread([1, 2, 3]), 2)).toMatchObject({
    messages: [{ sequenceNumber: 2 }, { sequenceNumber: 3 }],
    historyStart: 2,
  });
});
