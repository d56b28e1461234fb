import { QueryClient } from '@tanstack/react-query';

import {
  buildChat,
  buildTextMessage,
} from '../../../dev/testing/messageFixtures';
import { applyMessage, applyReadMarker } from './chatCache';
import { CHATS_QUERY_KEY } from './chats';
import {
  CLOSED_THREAD_MAX_MESSAGE_COUNT,
  getThreadQueryKey,
} from './threadCache';
import { EMPTY_THREAD } from './threadState';

function setUpCache(chats) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  queryClient.setQueryData(CHATS_QUERY_KEY, chats);
  return {
    account: { queryClient, userId: 'rosa' },
    readChats: () => queryClient.getQueryData(CHATS_QUERY_KEY),
  };
}

test('moves the chat of a new message to the top', () => {
  const { account, readChats } = setUpCache([
    buildChat({ id: 'other' }),
    buildChat(),
  ]);

  applyMessage(account, buildTextMessage(1));

  expect(readChats().map(chat => chat.id)).toEqual(['chat', 'other']);
});

test("does not mark a chat unread for the viewer's own message", () => {
  const { account, readChats } = setUpCache([buildChat()]);

  applyMessage(account, buildTextMessage(1, { senderId: 'rosa' }));

  expect(readChats()[0].isUnread).toBe(false);
});

test('leaves a read chat unchanged when an older message is revised', () => {
  const chat = buildChat({
    lastMessage: buildTextMessage(2),
    readSequenceNumber: 2,
  });
  const { account, readChats } = setUpCache([chat]);

  applyMessage(account, buildTextMessage(1, { revision: 3 }));

  expect(readChats()).toEqual([chat]);
});

test('keeps a chat unread when the marker is before its last message', () => {
  const { account, readChats } = setUpCache([buildChat()]);
  applyMessage(account, buildTextMessage(2));

  applyReadMarker(account, { chatId: 'chat', sequenceNumber: 1 });

  expect(readChats()[0].isUnread).toBe(true);
});

test('bounds the messages of a thread that no screen shows', () => {
  const { account } = setUpCache([buildChat()]);
  const queryKey = getThreadQueryKey('chat');
  account.queryClient.setQueryData(queryKey, EMPTY_THREAD);

  for (let number = 1; number <= 200; number += 1) {
    applyMessage(account, buildTextMessage(number));
  }

  expect(account.queryClient.getQueryData(queryKey).messages).toHaveLength(
    CLOSED_THREAD_MAX_MESSAGE_COUNT,
  );
});
