import { randomUUID } from 'node:crypto';

import { FEATURE_BY_CHAT_KIND } from '@sameroll/contracts/chats';
import {
  buildTextInput,
  createTestGroup,
  openDm,
  sendSnap,
  sendText,
} from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import {
  createTestFamily,
  lockTeen,
  setLimits,
} from '@sameroll/dev/testing/testParents';
import { createTestSnap } from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { describe, expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function setUpTeenChats() {
  const family = await createTestFamily(backend);
  const friend = await createTestFriend(backend, family.teen);
  const chats = {
    dm: await openDm(friend, family.teen),
    group: await createTestGroup(friend, [family.teen]),
  };
  return { family, teen: family.teen, friend, chats };
}

describe.each([
  ['dm', 'group'],
  ['group', 'dm'],
] as const)('with %s chats turned off', (kind, otherKind) => {
  const limits = { disabled: [FEATURE_BY_CHAT_KIND[kind]] };

  test('lists only the other kind', async () => {
    const { family, teen, chats } = await setUpTeenChats();

    await setLimits(family, limits);

    expect(await listIds(teen, '/chats')).toEqual([chats[otherKind].id]);
  });

  test('refuses reading', async () => {
    const { family, teen, chats } = await setUpTeenChats();
    await setLimits(family, limits);

    const response = await teen.get(`/chats/${chats[kind].id}/messages`);

    expect(response.body).toMatchObject({ code: 'feature_disabled' });
  });

  test('refuses sending', async () => {
    const { family, teen, chats } = await setUpTeenChats();
    await setLimits(family, limits);

    const response = await teen.post(
      `/chats/${chats[kind].id}/messages`,
      buildTextInput(),
    );

    expect(response.body).toMatchObject({ code: 'feature_disabled' });
  });

  test('refuses creating', async () => {
    const { family, teen, friend } = await setUpTeenChats();
    await setLimits(family, limits);

    const response = await teen.post('/chats', {
      id: randomUUID(),
      kind,
      memberIds: [friend.id],
    });

    expect(response.body).toMatchObject({ code: 'feature_disabled' });
  });

  test("does not serve the chat's images", async () => {
    const { family, teen, friend, chats } = await setUpTeenChats();
    const snap = await createTestSnap(friend);
    await sendSnap(friend, chats[kind].id, snap.id);

    await setLimits(family, limits);

    expect((await teen.get(`/media/${snap.mediaKey}`)).status).toBe(404);
  });
});

test('refuses a message to a teen whose DMs are turned off', async () => {
  const { family, friend, chats } = await setUpTeenChats();
  await setLimits(family, { disabled: ['dms'] });

  const response = await friend.post(
    `/chats/${chats.dm.id}/messages`,
    buildTextInput(),
  );

  expect(response.body).toMatchObject({ code: 'recipient_unavailable' });
});

test('refuses to add a teen whose groups are turned off', async () => {
  const { family, teen, friend } = await setUpTeenChats();
  await setLimits(family, { disabled: ['groups'] });

  const response = await friend.post('/chats', {
    id: randomUUID(),
    kind: 'group',
    memberIds: [teen.id],
  });

  expect(response.body).toMatchObject({ code: 'recipient_unavailable' });
});

test('accepts a group message without delivering it to a teen whose groups are turned off', async () => {
  const { family, teen, friend, chats } = await setUpTeenChats();
  await setLimits(family, { disabled: ['groups'] });
  const socket = await openTestSocket(backend, teen);
  await socket.drainEvents();

  await sendText(friend, chats.group.id);

  expect(await socket.drainEvents()).toEqual([]);
});

test('lists the chats of a locked teen', async () => {
  const { family, teen } = await setUpTeenChats();

  await lockTeen(backend, family);

  expect(await listIds(teen, '/chats')).toHaveLength(2);
});

test.each([
  ['get', '', 200, undefined],
  ['get', '/messages', 200, undefined],
  ['get', '/changes?afterRevision=0', 200, undefined],
  ['put', '/read-marker', 204, { sequenceNumber: 0 }],
  ['post', '/messages', 403, buildTextInput()],
  ['put', '/mute', 403, undefined],
] as const)(
  "answers a locked teen's %s /chats/:chatId%s with %i",
  async (method, path, expectedStatus, body) => {
    const { family, teen, chats } = await setUpTeenChats();
    await lockTeen(backend, family);

    const response = await teen[method](`/chats/${chats.dm.id}${path}`, body);

    expect(response.status).toBe(expectedStatus);
  },
);
