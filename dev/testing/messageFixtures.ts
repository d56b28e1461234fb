import type { Chat } from '@sameroll/contracts/chats';
import type { MessageOfKind } from '@sameroll/contracts/messages';

const CREATED_AT = '2027-03-10T12:00:00.000Z';

/** An unrevised text from the user 'maya' in the chat 'chat'. */
export function buildTextMessage(
  sequenceNumber: number,
  fields: Partial<MessageOfKind<'text'>> = {},
): MessageOfKind<'text'> {
  return {
    id: `message-${sequenceNumber}`,
    chatId: 'chat',
    senderId: 'maya',
    sender: { id: 'maya', username: 'mayalq', displayName: 'Maya Lindqvist' },
    sequenceNumber,
    revision: sequenceNumber,
    createdAt: CREATED_AT,
    kind: 'text',
    body: { text: `Text ${sequenceNumber}` },
    ...fields,
  };
}

/** An empty group with the id 'chat'. */
export function buildChat(fields: Partial<Chat> = {}): Chat {
  return {
    id: 'chat',
    kind: 'group',
    name: 'Lake crew',
    ownerId: null,
    memberIds: [],
    members: [],
    hiddenMemberCount: 0,
    isReadOnly: false,
    isMuted: false,
    isUnread: false,
    readSequenceNumber: 0,
    lastMessage: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}
