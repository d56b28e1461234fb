import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';

import {
  runQueuedJobs,
  runScheduledTask,
} from '@sameroll/dev/testing/testJobs';
import { createTestImage } from '@sameroll/dev/testing/testMedia';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase, queryRows } from '../db/database';
import { enqueueJob } from '../repository/jobs';
import { startBackend } from './startBackend';

const backend = await setUpTestBackend();
const POLL_OPTIONS = { timeout: 20_000 };

function startSecondBackend(overrides = {}) {
  return startBackend({
    ...backend,
    db: createDatabase(backend.config.DATABASE_URL),
    config: { ...backend.config, PORT: 0 },
    ...overrides,
  });
}

function queryDueJobs(db = backend.db) {
  return db('graphile_worker._private_jobs').whereRaw('run_at <= now()');
}

function terminateBlockedConnections() {
  return queryRows(
    backend.db,
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`,
    {},
  );
}

test('completes an upload on a keep-alive connection before stopping', async () => {
  const { url, stopBackend } = await startSecondBackend();
  const { token } = await createTestUser(backend);
  const request = createRequest(`${url}/media`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(request, 'continue');

  const shutdown = stopBackend();
  request.end(await createTestImage().jpeg().toBuffer());
  const [response] = await once(request, 'response');
  await shutdown;

  expect(response.statusCode).toBe(201);
});

test('closes sockets with a close frame when stopping', async () => {
  const { url, stopBackend } = await startSecondBackend();
  const socket = await openTestSocket(
    { ...backend, url },
    await createTestUser(backend),
  );

  await stopBackend();

  expect(await socket.waitForClose()).toBe(1005);
});

test('keeps running jobs after losing the connection that records a result', async () => {
  const payload = { mediaKeys: [crypto.randomUUID()] };
  await enqueueJob(backend.db, 'deleteMediaFiles', payload);
  const transaction = await backend.db.transaction();
  // Locking the job's row makes the runner's next statement wait.
  const deleteRenditions = vi
    .fn()
    .mockImplementationOnce(() => queryDueJobs(transaction).forUpdate());
  const { stopBackend } = await startSecondBackend({
    mediaStore: { deleteRenditions },
  });
  onTestFinished(() => transaction.rollback().then(stopBackend));

  await expect.poll(terminateBlockedConnections, POLL_OPTIONS).not.toEqual([]);
  await enqueueJob(backend.db, 'deleteMediaFiles', payload, 1);

  await expect
    .poll(() => deleteRenditions.mock.calls, POLL_OPTIONS)
    .toHaveLength(2);
});

test.each([
  [4, 1],
  [6, 0],
])(
  '%i minutes after a process dies, leaves %i of its jobs undone',
  async (minutes, expectedJobCount) => {
    await queryDueJobs().delete();
    await enqueueJob(backend.db, 'deleteMediaFiles', { mediaKeys: [] });
    await queryDueJobs().update({
      locked_by: 'pool-dead',
      locked_at: new Date(),
    });
    backend.clock.advanceTime({ minutes });

    await runScheduledTask(backend, 'unlockAbandonedJobs');
    await runQueuedJobs(backend);

    expect(await queryDueJobs()).toHaveLength(expectedJobCount);
  },
);
