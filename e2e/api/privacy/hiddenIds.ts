import { isVisible, type OutcomeById } from './accessRules';

export const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The hidden ids anywhere in payload. Each generated caption, name and text is its own id, so this finds leaked text too. */
export function findHiddenIds(
  payload: unknown,
  outcomes: OutcomeById,
): string[] {
  const ids = JSON.stringify(payload).match(UUID_PATTERN) ?? [];
  return ids.filter(id => {
    const outcome = outcomes.get(id);
    return outcome !== undefined && !isVisible(outcome);
  });
}
