import type { AccessRules, Outcome } from './accessRules';
import { isVisible } from './accessRules';

export const REFUSED = 'refused';

/** One request of one viewer, chosen for the outcome of one item in its response. */
export interface ReadCase {
  outcome: Outcome;
  url: string;
  predictResult: () => unknown;
}

export interface ReadPath {
  name: string;
  /** Every outcome that a long enough run reaches. */
  outcomes: Outcome[];
  listCases(rules: AccessRules): ReadCase[];
  /** Reduces a 200 response, with the items of all its pages, to what the model predicts. */
  extractResult(body: unknown): unknown;
}

export const HIDDEN_USER_OUTCOMES: Outcome[] = [
  'hidden: account deleted',
  'hidden: viewer blocks',
  'hidden: viewer is blocked',
];

export function predictIfVisible(outcome: Outcome, result: unknown): unknown {
  return isVisible(outcome) ? result : REFUSED;
}

export function listSortedIds(items: { id: string }[]): string[] {
  return items.map(item => item.id).sort();
}
