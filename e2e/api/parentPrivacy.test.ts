import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestFamily } from '@sameroll/dev/testing/testParents';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createFriendship } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { createContent } from './routeTable/routeFixture';

// routeAccess.test.ts sends the parent's token to every route.
const backend = await setUpTestBackend();

test("sends no event of the teen's activity to the parent's socket", async () => {
  const family = await createTestFamily(backend);
  const socket = await openTestSocket(backend, family.parent);

  await createContent(backend, family.teen);

  expect(await socket.drainEvents()).toEqual([]);
});

test('shows a parent who is also a friend only what any friend sees', async () => {
  const family = await createTestFamily(backend);
  await createFriendship(family.parent, family.teen);
  const sharedPost = await createTestPost(family.teen);
  await createTestPost(family.teen, { visibility: 'best' });

  expect(await listIds(family.parent, '/feed')).toEqual([sharedPost.id]);
});
