import { setUpTeenDm } from '@sameroll/dev/testing/testChats';
import {
  prepareInstantInput,
  requestOpen,
  sendTestInstant,
} from '@sameroll/dev/testing/testInstants';
import {
  lockTeen,
  setLimits,
  unlockTeen,
} from '@sameroll/dev/testing/testParents';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const FEATURES = ['instants', 'dms'] as const;

test.each(FEATURES)(
  "refuses a teen's Instant when %s is disabled",
  async feature => {
    const { family, teen, friend } = await setUpTeenDm(backend);
    const input = await prepareInstantInput(teen, friend);
    await setLimits(family, { disabled: [feature] });

    const response = await teen.post('/instants', input);

    expect(response.body).toMatchObject({ code: 'feature_disabled' });
  },
);

test.each(FEATURES)(
  'refuses an Instant to a teen when %s is disabled',
  async feature => {
    const { family, teen, friend } = await setUpTeenDm(backend);
    const input = await prepareInstantInput(friend, teen);
    await setLimits(family, { disabled: [feature] });

    const response = await friend.post('/instants', input);

    expect(response.body).toMatchObject({ code: 'recipient_unavailable' });
  },
);

test.each(FEATURES)(
  'refuses to open an earlier Instant when %s is disabled',
  async feature => {
    const { family, teen, friend } = await setUpTeenDm(backend);
    const instant = await sendTestInstant(friend, teen);
    await setLimits(family, { disabled: [feature] });

    const response = await requestOpen(teen, instant.id);

    expect(response.body).toMatchObject({ code: 'feature_disabled' });
  },
);

test('keeps an Instant unopened until the lock ends', async () => {
  const { family, teen, friend } = await setUpTeenDm(backend);
  await lockTeen(backend, family);
  const instant = await sendTestInstant(friend, teen);
  expect((await requestOpen(teen, instant.id)).status).toBe(403);

  await unlockTeen(family);

  expect((await requestOpen(teen, instant.id)).status).toBe(200);
});

test.each(['acknowledge', 'screenshot'])(
  'accepts %s when limits begin during the viewing',
  async action => {
    const { family, teen, friend } = await setUpTeenDm(backend);
    const instant = await sendTestInstant(friend, teen);
    await requestOpen(teen, instant.id);
    await lockTeen(backend, family);
    await setLimits(family, { disabled: ['instants'] });

    const response = await teen.post(`/instants/${instant.id}/${action}`);

    expect(response.status).toBe(204);
  },
);
