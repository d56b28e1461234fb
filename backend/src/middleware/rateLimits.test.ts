import { randomUUID } from 'node:crypto';

import { CONTACT_HASH_BATCH_SIZE } from '@sameroll/contracts/contacts';
import { MESSAGE_MAX_LENGTH } from '@sameroll/contracts/messages';
import { buildTextInput, setUpGroup } from '@sameroll/dev/testing/testChats';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase } from '../db/database';
import { createServer } from '../server/createServer';
import { consumeSharedLimit, SHARED_RATE_LIMITS } from '../services/rateLimits';
import { getSubscriberKey } from '../utils/ipAddress';
import { REQUESTS_PER_MINUTE } from './requestRateLimit';

const backend = await setUpTestBackend();
// Two servers behind a proxy that share nothing but the database.
const servers = [createProxiedServer(), createProxiedServer()];

function createProxiedServer() {
  const db = createDatabase(backend.config.DATABASE_URL);
  const server = createServer({
    ...backend,
    db,
    config: { ...backend.config, TRUST_PROXY: true },
  });
  afterAll(() => server.close().then(() => db.destroy()));
  return server;
}

/** Alternates requestCount requests between the servers, and counts the responses by error code or 'ok'. */
async function countOutcomes(requestCount, buildRequest, targets = servers) {
  const counts = {};
  for (let index = 0; index < requestCount; index++) {
    const response = await targets[index % targets.length].inject(
      buildRequest(index),
    );
    const outcome = response.statusCode < 300 ? 'ok' : response.json().code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

function buildPostRequest(user, url, payload) {
  return {
    method: 'POST',
    url,
    payload,
    headers: { authorization: `Bearer ${user.token}` },
  };
}

function buildCodeRequest(ipAddress, email = `${randomUUID()}@example.com`) {
  return {
    method: 'POST',
    url: '/auth/start',
    payload: { email },
    headers: { 'x-forwarded-for': ipAddress },
  };
}

function exhaustCodeLimit(ipAddress) {
  const { points } = SHARED_RATE_LIMITS.codesPerIpAddress;
  return consumeSharedLimit(
    backend.db,
    'codesPerIpAddress',
    getSubscriberKey(ipAddress),
    points,
  );
}

test('allows 5 guesses of a sign-in code across servers', async () => {
  const email = `${randomUUID()}@example.com`;
  await backend.anonymous.post('/auth/start', { email });
  const code =
    backend.emailSender.findLatestCode(email) === '000000'
      ? '000001'
      : '000000';

  const counts = await countOutcomes(7, () => ({
    method: 'POST',
    url: '/auth/verify',
    payload: { email, code },
  }));

  expect(counts).toEqual({ code_incorrect: 5, code_expired: 2 });
});

test('sends one e-mail address 10 codes across servers', async () => {
  const email = `${randomUUID()}@example.com`;

  const counts = await countOutcomes(12, index => {
    backend.clock.advanceTime({ seconds: 31 });
    return buildCodeRequest(`192.0.2.${index}`, email);
  });

  expect(counts).toEqual({ ok: 10, rate_limited: 2 });
});

test('sends one IP address 500 codes across servers', async () => {
  const counts = await countOutcomes(502, () =>
    buildCodeRequest('198.51.100.1'),
  );

  expect(counts).toEqual({ ok: 500, rate_limited: 2 });
});

test.each([
  ['/friend-requests', 60, 'invite_code_unknown', { inviteCode: 'AAAAAAAA' }],
  ['/link-requests', 10, 'link_code_unknown', { linkCode: 'AAAAAAAA' }],
  [
    '/contacts/matches',
    10,
    'ok',
    { phoneHashes: Array(CONTACT_HASH_BATCH_SIZE).fill('a'.repeat(64)) },
  ],
])(
  'limits guesses at %s to %i requests across servers',
  async (url, allowedCount, outcome, payload) => {
    const user = await createTestUser(backend);

    const counts = await countOutcomes(allowedCount + 2, () =>
      buildPostRequest(user, url, payload),
    );

    expect(counts).toEqual({ [outcome]: allowedCount, rate_limited: 2 });
  },
);

test.each([
  ['2001:db8:1:100::1', '2001:db8:1:100::2', 429],
  ['2001:db8:2:100::1', '2001:DB8:2:1ff:0:0:0:1', 429],
  ['2001:db8:3:100::1', '2001:db8:3:200::1', 204],
  ['203.0.113.1', '::ffff:203.0.113.1', 429],
  ['::ffff:203.0.113.2', '::ffff:203.0.113.3', 204],
  ['203.0.113.4', '203.0.113.5, 203.0.113.4', 429],
])(
  'after %s has used its codes, answers %s with %i',
  async (usedAddress, ipAddress, expectedStatus) => {
    await exhaustCodeLimit(usedAddress);

    const response = await servers[0].inject(buildCodeRequest(ipAddress));

    expect(response.statusCode).toBe(expectedStatus);
  },
);

test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
  await exhaustCodeLimit('203.0.113.6');

  const response = await backend.server.inject({
    ...buildCodeRequest('203.0.113.7'),
    remoteAddress: '203.0.113.6',
  });

  expect(response.statusCode).toBe(429);
});

test('limits the requests of one IPv6 prefix in a minute', async () => {
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());

  const counts = await countOutcomes(
    REQUESTS_PER_MINUTE + 1,
    index => ({
      url: '/auth/methods',
      remoteAddress: `2001:db8:4::${index.toString(16)}`,
    }),
    [backend.server],
  );

  expect(counts).toEqual({ ok: REQUESTS_PER_MINUTE, rate_limited: 1 });
});

test("accepts a day's offline queue of 100 photos and 300 messages", async () => {
  const { owner, chat } = await setUpGroup(backend);
  for (let index = 0; index < 100; index++) {
    await createTestPost(owner);
  }

  const counts = await countOutcomes(
    300,
    () =>
      buildPostRequest(owner, `/chats/${chat.id}/messages`, buildTextInput()),
    [backend.server],
  );

  expect(counts).toEqual({ ok: 300 });
});

test('accepts 150 simultaneous messages in one group', async () => {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);
  const senders = Array(50).fill([owner, member, otherMember]).flat();

  const responses = await Promise.all(
    senders.map(sender =>
      sender.post(`/chats/${chat.id}/messages`, buildTextInput()),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(150).fill(201));
});

test.each([
  ['the longest message', '👨‍👩‍👧‍👦'.repeat(MESSAGE_MAX_LENGTH), 201],
  ['a JSON body over 256 KB', 'a'.repeat(256 * 1024), 413],
])('applies the body limit to %s', async (_name, text, expectedStatus) => {
  const { owner, chat } = await setUpGroup(backend);

  const response = await owner.post(
    `/chats/${chat.id}/messages`,
    buildTextInput(text),
  );

  expect(response.status).toBe(expectedStatus);
});

test('answers an array of 100,000 invalid items with a short message', async () => {
  const user = await createTestUser(backend);

  const { body } = await user.post('/contacts/matches', {
    phoneHashes: Array(100_000).fill(1),
  });

  expect(body.code).toBe('validation_failed');
  expect(body.message.length).toBeLessThan(2000);
});
