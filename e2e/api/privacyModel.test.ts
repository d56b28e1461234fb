import { writeFile } from 'node:fs/promises';

import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { Coverage } from './privacy/Coverage';
import { runSequence } from './privacy/runSequence';
import { SOCKET_PATH } from './privacy/SocketVerifier';
import { OPERATION_NAMES, stepArbitrary } from './privacy/steps';
import { READ_PATHS } from './privacy/verifyRead';

const SEQUENCE_LENGTH = 250;
// Shards run concurrently on one backend, each with its own users.
const SHARD_COUNT = 4;
const OPERATION_TIMEOUT_MS = 250;

const { PRIVACY_SEED, PRIVACY_OPERATION_COUNT, PRIVACY_COVERAGE_FILE } = z
  .object({
    PRIVACY_SEED: z.coerce.number().int().default(8),
    PRIVACY_OPERATION_COUNT: z.coerce.number().positive().default(2000),
    PRIVACY_COVERAGE_FILE: z.string().optional(),
  })
  .parse(process.env);

const backend = await setUpTestBackend();

function assertShard(shardIndex, coverage) {
  const sequenceArbitrary = fc.array(stepArbitrary, {
    minLength: SEQUENCE_LENGTH,
    maxLength: SEQUENCE_LENGTH,
  });
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, steps =>
      runSequence(backend, steps, coverage),
    ),
    {
      seed: PRIVACY_SEED * SHARD_COUNT + shardIndex,
      numRuns: Math.ceil(
        PRIVACY_OPERATION_COUNT / SEQUENCE_LENGTH / SHARD_COUNT,
      ),
      unbiased: true,
      // No shrinking: a step picks from the state, so removing one changes all that follow.
      endOnFailure: true,
    },
  );
}

function listUnreachedCases(coverage) {
  return [
    ...coverage.listUnreachedLabels('operations', OPERATION_NAMES),
    ...[...READ_PATHS, SOCKET_PATH].flatMap(({ name, outcomes }) =>
      coverage.listUnreachedLabels(name, outcomes),
    ),
  ];
}

test(
  'shows each user exactly what the model allows after every operation',
  { timeout: PRIVACY_OPERATION_COUNT * OPERATION_TIMEOUT_MS },
  async () => {
    const coverage = new Coverage();

    await Promise.all(
      Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
        assertShard(shardIndex, coverage),
      ),
    );

    if (PRIVACY_COVERAGE_FILE) {
      await writeFile(
        PRIVACY_COVERAGE_FILE,
        JSON.stringify(coverage.counts, null, 2),
      );
    }
    expect(
      listUnreachedCases(coverage),
      'unreached with this PRIVACY_SEED and PRIVACY_OPERATION_COUNT',
    ).toEqual([]);
  },
);
