import type { TestBackend } from '@sameroll/dev/testing/testBackend';
import {
  openTestSocket,
  publishMarker,
} from '@sameroll/dev/testing/testSocket';
import type { TestUser } from '@sameroll/dev/testing/testUser';
import { expect } from 'vitest';

import { isVisible, type Outcome, type OutcomeById } from './accessRules';
import type { Coverage } from './Coverage';
import { findHiddenIds } from './hiddenIds';
import type { StepContext } from './StepContext';

type TestSocket = Awaited<ReturnType<typeof openTestSocket>>;

export const SOCKET_PATH = {
  name: 'socket events',
  outcomes: [
    'visible: no block',
    'visible: recipient',
    'hidden: viewer blocks',
    'hidden: viewer is blocked',
    'hidden: not a friend',
    'hidden: not a best friend',
    'hidden: not in audience',
    'hidden: private',
    'hidden: feature disabled',
    'hidden: not a member',
  ] satisfies Outcome[],
};

/** Holds one socket per user, and compares the events of each operation with the model. */
export class SocketVerifier {
  private readonly viewers: {
    id: string;
    socket: TestSocket;
    previousOutcomes: OutcomeById;
  }[] = [];

  async openSocket(backend: TestBackend, user: TestUser): Promise<void> {
    const socket = await openTestSocket(backend, user);
    this.viewers.push({ id: user.id, socket, previousOutcomes: new Map() });
  }

  closeSockets(): void {
    this.viewers.forEach(({ socket }) => socket.webSocket.terminate());
  }

  async verifyEvents(context: StepContext, coverage: Coverage): Promise<void> {
    const { backend, state, expectedEvent } = context;
    const { userIds, deletedUserIds } = state;
    const markerId = await publishMarker(backend, userIds);
    for (const viewer of this.viewers.filter(
      ({ id }) => !deletedUserIds.has(id),
    )) {
      const events = await viewer.socket.drainEventsUntil(markerId);
      const rules = context.getRules(viewer.id);
      const outcomes = rules.checkAllIds();

      for (const event of events) {
        // An event without content may name what the viewer has just lost, so that the app removes it.
        const leakedIds = findHiddenIds(event, outcomes).filter(
          id =>
            event.type === 'message.changed' ||
            !isVisible(viewer.previousOutcomes.get(id) ?? 'hidden: new'),
        );
        expect(
          leakedIds,
          `hidden ids in ${SOCKET_PATH.name}: ${JSON.stringify(event)}`,
        ).toEqual([]);
      }
      viewer.previousOutcomes = outcomes;

      if (expectedEvent) {
        const outcome = expectedEvent.getOutcome(rules);
        const isDelivered = JSON.stringify(events).includes(
          expectedEvent.subjectId,
        );
        expect(isDelivered, `${SOCKET_PATH.name} (${outcome})`).toBe(
          isVisible(outcome),
        );
        coverage.incrementCount(SOCKET_PATH.name, outcome);
      }
    }
  }
}
