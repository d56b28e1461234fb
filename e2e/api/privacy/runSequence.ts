import type { TestBackend } from '@sameroll/dev/testing/testBackend';
import { createTestFamily } from '@sameroll/dev/testing/testParents';
import { createTestUser } from '@sameroll/dev/testing/testUser';

import type { Coverage } from './Coverage';
import { createModelState } from './modelState';
import { SocketVerifier } from './SocketVerifier';
import { NoCandidateError, type Operation, StepContext } from './StepContext';
import type { Step } from './steps';
import { addFriend } from './userOperations';
import { verifyRead } from './verifyRead';

const ADULT_COUNT = 4;
const READS_PER_OPERATION = 2;

/** An operation with nothing to apply to is replaced by addFriend, so that every step sends a request. */
async function runOperation(
  context: StepContext,
  operation: Operation,
  coverage: Coverage,
): Promise<void> {
  try {
    await operation(context);
    coverage.incrementCount('operations', operation.name);
  } catch (error) {
    if (!(error instanceof NoCandidateError)) {
      throw error;
    }
    await runOperation(context, addFriend, coverage);
  }
}

/** Runs steps on new users, and throws at the first difference between the backend and the model. */
export async function runSequence(
  backend: TestBackend,
  steps: Step[],
  coverage: Coverage,
): Promise<void> {
  const family = await createTestFamily(backend);
  const adults = await Promise.all(
    Array.from({ length: ADULT_COUNT }, () => createTestUser(backend)),
  );
  const users = [family.teen, ...adults];
  const state = createModelState(users.map(user => user.id));
  const sockets = new SocketVerifier();
  try {
    await Promise.all(users.map(user => sockets.openSocket(backend, user)));
    for (const { operation, choices } of steps) {
      // Distinct times make the order of posts and of members predictable.
      backend.clock.advanceTime({ seconds: 1 });
      const context = new StepContext(backend, state, family, users, choices);
      await runOperation(context, operation, coverage);
      await sockets.verifyEvents(context, coverage);
      for (let readIndex = 0; readIndex < READS_PER_OPERATION; readIndex++) {
        await verifyRead(context, coverage);
      }
    }
  } finally {
    sockets.closeSockets();
  }
}
