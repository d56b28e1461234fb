import { randomUUID } from 'node:crypto';

import {
  createTestClient,
  requireSuccess,
} from '@sameroll/dev/testing/testClient';
import { listRoutes } from '@sameroll/dev/testing/testRoutes';
import {
  createAdditionalSession,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { UUID_PATTERN } from './privacy/hiddenIds';
import { createRouteFixture, PRIVATE_TEXT } from './routeTable/routeFixture';
import { buildSampleRequest, sendRequest } from './routeTable/sampleRequests';

const backend = await setUpTestBackend();
const fixture = await createRouteFixture(backend);
const { teen, parent, contentIds } = fixture;
const unknownIds = Object.fromEntries(
  Object.keys(contentIds).map(name => [name, randomUUID()]),
);

// They end the caller's session or role, so a new user calls each.
const FINAL_ROUTE_NAMES = [
  'DELETE /account',
  'DELETE /parent-links/:userId',
  'POST /auth/logout',
  'POST /auth/logout-all',
  'PUT /blocks/:userId',
];

const routes = await listRoutes(backend);
const privateRoutes = routes.filter(({ config }) => config.access !== 'public');
const finalRoutes = routes.filter(({ name }) =>
  FINAL_ROUTE_NAMES.includes(name),
);
const contentRoutes = routes.filter(({ url }) =>
  Object.keys(contentIds).some(paramName => url.includes(`:${paramName}`)),
);
const contentReadRoutes = contentRoutes.filter(
  ({ method }) => method === 'get',
);
const otherRoutes = routes.filter(
  route => !contentRoutes.includes(route) && !finalRoutes.includes(route),
);

function callRoute(client, route, ids = contentIds) {
  return sendRequest(
    client,
    route,
    buildSampleRequest(route, { ...fixture, contentIds: ids }),
  );
}

function readContent() {
  return Promise.all(
    contentReadRoutes.map(route => requireSuccess(callRoute(teen, route))),
  );
}

function readText({ headers, body }) {
  return headers['content-type'] === 'application/zip'
    ? Object.entries(unzipSync(body))
        .map(([name, bytes]) => name + strFromU8(bytes))
        .join()
    : JSON.stringify(body);
}

async function createFormerFriend(endFriendship) {
  const friend = await createTestFriend(backend, teen);
  await requireSuccess(endFriendship(friend.id));
  return friend;
}

const signedOutTeen = await createAdditionalSession(backend, teen);
await requireSuccess(signedOutTeen.post('/auth/logout'));

const outsiders = {
  'a stranger': await createTestUser(backend),
  'a removed friend': await createFormerFriend(id =>
    teen.delete(`/friends/${id}`),
  ),
  'a blocked friend': await createFormerFriend(id => teen.put(`/blocks/${id}`)),
  'the linked parent': parent,
};
const initialContent = await readContent();

test.each(routes)('has a sample request that is valid for $name', route => {
  const request = buildSampleRequest(route, fixture);

  const issues = Object.entries(request)
    .filter(([, value]) => !Buffer.isBuffer(value))
    .flatMap(
      ([part, value]) =>
        route.schema[part]?.safeParse(value).error?.issues ?? [],
    );

  expect(issues).toEqual([]);
});

describe.each([
  ['no token', backend.anonymous],
  ['an unknown token', createTestClient(backend.server, 'unknown')],
  ['a revoked token', signedOutTeen],
])('with %s', (_description, client) => {
  test.each(privateRoutes)('returns 401 at $name', async route => {
    expect((await callRoute(client, route)).status).toBe(401);
  });
});

describe.each(Object.entries(outsiders))('as %s', (_description, outsider) => {
  test.each(contentRoutes)(
    'returns the same 404 for content as for an unknown id at $name',
    async route => {
      const unknownResponse = await callRoute(outsider, route, unknownIds);

      const response = await callRoute(outsider, route);

      expect(response.status).toBe(404);
      expect(readText(response).replace(UUID_PATTERN, 'ID')).toBe(
        readText(unknownResponse).replace(UUID_PATTERN, 'ID'),
      );
    },
  );

  test.each(otherRoutes)(
    'reveals no text or id of the content at $name',
    async route => {
      const requestText = JSON.stringify(
        buildSampleRequest(route, fixture).body ?? '',
      );

      const response = await callRoute(outsider, route);

      // An error message can repeat an id from the request.
      const secretIds = Object.values(contentIds).filter(
        id => response.status < 300 || !requestText.includes(id),
      );
      expect(response.status).toBeLessThan(500);
      expect(readText(response)).not.toMatch(
        new RegExp([PRIVATE_TEXT, ...secretIds].join('|')),
      );
    },
  );

  test('changes none of the content through any route', async () => {
    for (const route of [...contentRoutes, ...otherRoutes]) {
      await callRoute(outsider, route);
    }

    expect(await readContent()).toEqual(initialContent);
  });
});

test.each(finalRoutes)(
  'answers a stranger without a body at $name',
  async route => {
    const stranger = await createTestUser(backend);

    expect((await callRoute(stranger, route)).status).toBe(204);
  },
);
