import {
  buildTextInput,
  createTestGroup,
  openDm,
  sendSnap,
  sendText,
} from '@sameroll/dev/testing/testChats';
import { prepareInstantInput } from '@sameroll/dev/testing/testInstants';
import { uploadTestImage } from '@sameroll/dev/testing/testMedia';
import { createTestFamily, setLimits } from '@sameroll/dev/testing/testParents';
import { createTestSnap } from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

/** A teen's DM and group with a friend, which existed before the parent turned feature off. */
async function setUpChatsWithout(feature) {
  const family = await createTestFamily(backend);
  const { teen } = family;
  const friend = await createTestFriend(backend, teen);
  const dm = await openDm(friend, teen);
  const group = await createTestGroup(friend, [teen]);
  await setLimits(family, { disabled: [feature] });
  return { teen, friend, dm, group };
}

function postText(sender, chat) {
  return sender.post(`/chats/${chat.id}/messages`, buildTextInput());
}

test('refuses a DM to a teen without DMs, and does not name the reason', async () => {
  const { friend, dm } = await setUpChatsWithout('dms');

  const { body } = await postText(friend, dm);

  expect(body.code).toBe('recipient_unavailable');
  expect(body.message).not.toMatch(/parent/);
});

test.each(['instants', 'dms'])(
  'refuses an Instant to a teen without %s',
  async feature => {
    const { teen, friend } = await setUpChatsWithout(feature);
    const input = await prepareInstantInput(friend, teen);

    const response = await friend.post('/instants', input);

    expect(response.body.code).toBe('recipient_unavailable');
  },
);

test.each(['instants', 'dms'])(
  'refuses an Instant upload from a teen without %s',
  async feature => {
    const { teen } = await setUpChatsWithout(feature);

    await expect(uploadTestImage(teen, { purpose: 'instant' })).rejects.toThrow(
      'feature_disabled',
    );
  },
);

test('keeps groups working without DMs', async () => {
  const { teen, group } = await setUpChatsWithout('dms');

  expect((await postText(teen, group)).status).toBe(201);
});

test('keeps DMs working without groups', async () => {
  const { teen, dm } = await setUpChatsWithout('groups');

  expect((await postText(teen, dm)).status).toBe(201);
});

test('sends no socket event for a message in a disabled group', async () => {
  const { teen, friend, group } = await setUpChatsWithout('groups');
  const socket = await openTestSocket(backend, teen);

  await sendText(friend, group.id);

  expect(await socket.drainEvents()).toEqual([]);
});

test('lists no notification for a message in a disabled group', async () => {
  const { teen, friend, group } = await setUpChatsWithout('groups');

  await sendText(friend, group.id);

  const { items } = (await teen.get('/notifications')).body;
  expect(items.map(item => item.kind)).not.toContain('message');
});

test('does not serve an image from a disabled group', async () => {
  const { teen, friend, group } = await setUpChatsWithout('groups');
  const snap = await createTestSnap(friend);

  await sendSnap(friend, group.id, snap.id);

  expect((await teen.get(`/media/${snap.mediaKey}`)).status).toBe(404);
});
