import { randomUUID } from 'node:crypto';

import type { Chat } from '@sameroll/contracts/chats';
import type {
  Message,
  MessagePage,
  SendMessageInput,
} from '@sameroll/contracts/messages';

import type { InjectableBackend } from './testBackend';
import { requireSuccess, type TestClient } from './testClient';
import { createTestFamily } from './testParents';
import { createTestFriend, createTestUser, type TestUser } from './testUser';

export function openDm(user: TestClient, friend: TestUser): Promise<Chat> {
  return requireSuccess(
    user.post<Chat>('/chats', {
      id: randomUUID(),
      kind: 'dm',
      memberIds: [friend.id],
    }),
  );
}

export function createTestGroup(
  owner: TestClient,
  friends: TestUser[],
  name = 'Lake crew',
): Promise<Chat> {
  return requireSuccess(
    owner.post<Chat>('/chats', {
      id: randomUUID(),
      kind: 'group',
      memberIds: friends.map(friend => friend.id),
      name,
    }),
  );
}

/** Two new friends, Rosa and Maya, and their DM. */
export async function setUpDm(backend: InjectableBackend) {
  const user = await createTestUser(backend, { displayName: 'Rosa' });
  const friend = await createTestFriend(backend, user, { displayName: 'Maya' });
  return { user, friend, chat: await openDm(user, friend) };
}

/** The family of createTestFamily, and a DM in which the teen's friend Maya has written "Hello". */
export async function setUpTeenDm(backend: InjectableBackend) {
  const family = await createTestFamily(backend);
  const { teen } = family;
  const friend = await createTestFriend(backend, teen, { displayName: 'Maya' });
  const chat = await openDm(friend, teen);
  await sendText(friend, chat.id, 'Hello');
  return { family, teen, friend, chat };
}

/** Rosa's new group with her friends Maya and Theo, who are not friends of each other. */
export async function setUpGroup(backend: InjectableBackend) {
  const owner = await createTestUser(backend, { displayName: 'Rosa' });
  const member = await createTestFriend(backend, owner, {
    displayName: 'Maya',
  });
  const otherMember = await createTestFriend(backend, owner, {
    displayName: 'Theo',
  });
  const chat = await createTestGroup(owner, [member, otherMember]);
  return { owner, member, otherMember, chat };
}

export function buildTextInput(text = 'Hello'): SendMessageInput {
  return { id: randomUUID(), kind: 'text', body: { text } };
}

export function sendText(
  sender: TestClient,
  chatId: string,
  text?: string,
): Promise<Message> {
  return requireSuccess(
    sender.post<Message>(`/chats/${chatId}/messages`, buildTextInput(text)),
  );
}

export function sendSnap(
  sender: TestClient,
  chatId: string,
  snapId: string,
): Promise<Message> {
  return requireSuccess(
    sender.post<Message>(`/chats/${chatId}/messages`, {
      id: randomUUID(),
      kind: 'snap',
      body: { snapId },
    }),
  );
}

export function fetchChat(viewer: TestClient, chatId: string): Promise<Chat> {
  return requireSuccess(viewer.get<Chat>(`/chats/${chatId}`));
}

/** The newest page of messages, oldest first. */
export async function fetchMessages(
  viewer: TestClient,
  chatId: string,
): Promise<Message[]> {
  const { items } = await requireSuccess(
    viewer.get<MessagePage>(`/chats/${chatId}/messages`),
  );
  return items.reverse();
}
