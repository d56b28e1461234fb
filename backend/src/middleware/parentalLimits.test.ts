import { randomUUID } from 'node:crypto';

import { featureSchema } from '@sameroll/contracts/limits';
import { createTestFamily, lockTeen } from '@sameroll/dev/testing/testParents';
import { listRoutes } from '@sameroll/dev/testing/testRoutes';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const allRoutes = await listRoutes(backend);
const routes = allRoutes.filter(({ config }) => config.access !== 'public');

const PUBLIC_ROUTES = [
  'GET /auth/methods',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/start',
  'POST /auth/verify',
];

const ROUTES_ALLOWED_WHEN_LOCKED = [
  'DELETE /account',
  'DELETE /blocks/:userId',
  'GET /account/export',
  'GET /blocks',
  'GET /chats',
  'GET /chats/:chatId',
  'GET /chats/:chatId/changes',
  'GET /chats/:chatId/messages',
  'GET /games/:gameId/image',
  'GET /limits',
  'GET /media/:mediaKey',
  'GET /profile',
  'GET /streaks',
  'GET /ws',
  'PATCH /profile',
  'POST /account/addresses',
  'POST /auth/logout',
  'POST /auth/logout-all',
  'POST /instants/:instantId/acknowledge',
  'POST /instants/:instantId/screenshot',
  'POST /media/access-checks',
  'POST /profile',
  'POST /reports',
  'POST /usage',
  'PUT /blocks/:userId',
  'PUT /chats/:chatId/read-marker',
];

/** By the first segment of the path. Null where no toggle applies, or where the service picks it by the chat's kind. */
const FEATURE_BY_RESOURCE = {
  contacts: 'contacts',
  games: 'groups',
  instants: 'instants',
  polls: 'groups',
  workouts: 'workouts',
  account: null,
  albums: null,
  auth: null,
  'best-friends': null,
  blocks: null,
  chats: null,
  feed: null,
  'friend-requests': null,
  friends: null,
  journal: null,
  limits: null,
  'link-codes': null,
  'link-requests': null,
  media: null,
  messages: null,
  notifications: null,
  'parent-links': null,
  posts: null,
  profile: null,
  reports: null,
  snaps: null,
  streaks: null,
  'time-zones': null,
  usage: null,
  users: null,
  ws: null,
};

const FEATURE_OVERRIDES = {
  'POST /chats/:chatId/games': 'groups',
  'POST /chats/:chatId/polls': 'groups',
  // These complete a viewing that began before the parent turned Instants off.
  'POST /instants/:instantId/acknowledge': null,
  'POST /instants/:instantId/screenshot': null,
};

function listNames(routeList) {
  return routeList.map(route => route.name);
}

function getExpectedFeature({ name, url }) {
  return name in FEATURE_OVERRIDES
    ? FEATURE_OVERRIDES[name]
    : FEATURE_BY_RESOURCE[url.split('/')[1]];
}

function callRoute(user, { method, url }) {
  return user[method](url.replace(/:\w+/g, randomUUID()));
}

async function listRoutesNotRefused(user, routeList, expectedCode) {
  const responses = await Promise.all(
    routeList.map(route => callRoute(user, route)),
  );
  return listNames(routeList).filter(
    (_name, index) => responses[index].body.code !== expectedCode,
  );
}

async function createLockedTeen() {
  const family = await createTestFamily(backend);
  await lockTeen(backend, family);
  return family.teen;
}

test('declares only the listed routes public', () => {
  const publicRoutes = allRoutes.filter(route => !routes.includes(route));

  expect(listNames(publicRoutes)).toEqual(PUBLIC_ROUTES);
});

test('declares only the listed routes allowed when locked', () => {
  const allowed = routes.filter(route => route.config.isAllowedWhenLocked);

  expect(listNames(allowed)).toEqual(ROUTES_ALLOWED_WHEN_LOCKED);
});

test("declares its resource's feature on every route", () => {
  const mismatches = routes.filter(
    route => (route.config.feature ?? null) !== getExpectedFeature(route),
  );

  expect(listNames(mismatches)).toEqual([]);
});

test('refuses every other route to a locked teen', async () => {
  const teen = await createLockedTeen();
  const lockedRoutes = routes.filter(
    ({ name }) => !ROUTES_ALLOWED_WHEN_LOCKED.includes(name),
  );

  expect(
    await listRoutesNotRefused(teen, lockedRoutes, 'quiet_hours_active'),
  ).toEqual([]);
});

// The media route decides per image; see lockedChats.test.ts.
test.each(ROUTES_ALLOWED_WHEN_LOCKED.filter(name => !name.includes('/media')))(
  'passes %s for a locked teen',
  async name => {
    const route = routes.find(candidate => candidate.name === name);

    const response = await callRoute(await createLockedTeen(), route);

    expect(response.status).not.toBe(403);
  },
);

test.each(
  featureSchema.options.filter(feature =>
    routes.some(route => route.config.feature === feature),
  ),
)('refuses every route of %s when it is disabled', async feature => {
  const { teen } = await createTestFamily(backend, { disabled: [feature] });
  const featureRoutes = routes.filter(
    ({ config }) => config.feature === feature,
  );

  expect(
    await listRoutesNotRefused(teen, featureRoutes, 'feature_disabled'),
  ).toEqual([]);
});

test('returns 404 for an unknown path to a locked teen', async () => {
  const teen = await createLockedTeen();

  expect((await teen.get('/unknown')).status).toBe(404);
});
