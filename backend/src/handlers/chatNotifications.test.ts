import {
  createTestGroup,
  sendText,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import {
  sendTestInstant,
  viewInstant,
} from '@sameroll/dev/testing/testInstants';
import { createTestFamily, setLimits } from '@sameroll/dev/testing/testParents';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function listChatNotifications(user) {
  const { items } = (await user.get('/notifications')).body;
  return items.filter(notification => notification.chatId);
}

test('shows the previous message after the newest is deleted', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { createdAt } = await sendText(friend, chat.id, 'First');
  await sendText(user, chat.id, 'Reply');
  const newest = await sendText(friend, chat.id, 'Second');

  await friend.delete(`/messages/${newest.id}`);

  expect(await listChatNotifications(user)).toMatchObject([
    { text: 'First', createdAt },
  ]);
});

test('shows the previous Instant after the newest is deleted', async () => {
  const { user, friend } = await setUpDm(backend);
  const { createdAt } = await sendTestInstant(friend, user);
  const newest = await sendTestInstant(friend, user);

  await friend.delete(`/messages/${newest.id}`);

  expect(await listChatNotifications(user)).toMatchObject([
    { kind: 'instant', createdAt },
  ]);
});

test('shows nothing after the only message is deleted', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const message = await sendText(friend, chat.id);

  await friend.delete(`/messages/${message.id}`);

  expect(await listChatNotifications(user)).toEqual([]);
});

test.each([
  ['is blocked', (viewer, sender) => viewer.put(`/blocks/${sender.id}`)],
  ['blocks the viewer', (viewer, sender) => sender.put(`/blocks/${viewer.id}`)],
  ['deletes their account', (_viewer, sender) => sender.delete('/account')],
])(
  "shows a group's previous message after the newest one's sender %s",
  async (_description, hideSender) => {
    const { owner, member, otherMember, chat } = await setUpGroup(backend);
    await sendText(member, chat.id, 'First');
    await sendText(otherMember, chat.id, 'Second');

    await hideSender(owner, otherMember);

    expect(await listChatNotifications(owner)).toMatchObject([
      { text: 'First', actor: { id: member.id } },
    ]);
  },
);

test('sends no group event to a teen whose groups are off', async () => {
  const family = await createTestFamily(backend);
  const friend = await createTestFriend(backend, family.teen);
  const group = await createTestGroup(friend, [family.teen]);
  await setLimits(family, { disabled: ['groups'] });
  const socket = await openTestSocket(backend, family.teen);
  await socket.drainEvents();

  await friend.patch(`/chats/${group.id}`, { name: 'Renamed' });

  expect(await socket.drainEvents()).toEqual([]);
});

test.each(['instant.opened', 'instant.screenshot'])(
  'sends no %s to a sender whose Instants are off',
  async eventType => {
    const family = await createTestFamily(backend);
    const friend = await createTestFriend(backend, family.teen);
    const instant = await sendTestInstant(family.teen, friend);
    await setLimits(family, { disabled: ['instants'] });
    const socket = await openTestSocket(backend, family.teen);

    await viewInstant(friend, instant.id);
    await friend.post(`/instants/${instant.id}/screenshot`);

    expect(await socket.drainEvents(eventType)).toEqual([]);
  },
);
