import type { Feature } from '@sameroll/contracts/limits';
import type { TestBackend } from '@sameroll/dev/testing/testBackend';
import type { TestResponse } from '@sameroll/dev/testing/testClient';
import type { TestFamily } from '@sameroll/dev/testing/testParents';
import type { TestUser } from '@sameroll/dev/testing/testUser';
import { expect } from 'vitest';

import { AccessRules, isVisible, type Outcome } from './accessRules';
import type { ModelState } from './modelState';

/** An event that names subjectId must reach exactly the users for whom getOutcome is visible. */
interface ExpectedEvent {
  subjectId: string;
  getOutcome: (rules: AccessRules) => Outcome;
}

/** Sends requests to the backend, and updates the model if the model allows them. */
export type Operation = (context: StepContext) => Promise<void>;

/** Thrown when the state holds nothing that an operation or a read applies to. */
export class NoCandidateError extends Error {}

/** The system under test, the model, and the generated integers that decide one step's choices. */
export class StepContext {
  /** Set by an operation that must cause an event. */
  expectedEvent?: ExpectedEvent;
  private choiceIndex = 0;

  constructor(
    readonly backend: TestBackend,
    readonly state: ModelState,
    readonly family: TestFamily,
    private readonly users: TestUser[],
    private readonly choices: number[],
  ) {}

  getRules(viewerId: string): AccessRules {
    return new AccessRules(this.state, viewerId);
  }

  hasFeature(userId: string, feature: Feature): boolean {
    return isVisible(this.getRules(userId).checkFeature(feature));
  }

  listActiveUsers(): TestUser[] {
    return this.users.filter(({ id }) => !this.state.deletedUserIds.has(id));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const choice = this.choices[this.choiceIndex++ % this.choices.length] ?? 0;
    const item = items[choice % items.length];
    if (item === undefined) {
      throw new NoCandidateError();
    }
    return item;
  }

  /** Picks from preferredIds four times in five, so that most requests are allowed and some are not. */
  pickUser(preferredIds: string[] = []): TestUser {
    const users = this.listActiveUsers();
    const preferredUsers = users.filter(({ id }) => preferredIds.includes(id));
    const isPreferred = this.pickItem([true, true, true, true, false]);
    return this.pickItem(
      isPreferred && preferredUsers.length > 0 ? preferredUsers : users,
    );
  }

  pickOtherUser(user: TestUser): TestUser {
    return this.pickItem(
      this.listActiveUsers().filter(other => other !== user),
    );
  }

  pickUserPair(): [TestUser, TestUser] {
    const user = this.pickUser();
    return [user, this.pickOtherUser(user)];
  }
}

/** Expects a 2xx status if isAllowed, else a 4xx. Returns isAllowed. */
export async function verifyWrite(
  request: Promise<TestResponse<unknown>>,
  isAllowed: boolean,
): Promise<boolean> {
  const { status, body } = await request;
  expect(`${Math.floor(status / 100)}xx`, JSON.stringify(body)).toBe(
    isAllowed ? '2xx' : '4xx',
  );
  return isAllowed;
}
