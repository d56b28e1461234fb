import type { UserSummary } from '@sameroll/contracts/users';

const MAX_LISTED_NAME_COUNT = 3;
// Hebrew, Arabic and the scripts between them, with their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]|[\uFB1D-\uFDFF]|[\uFE70-\uFEFC]/;

/** Wraps a right-to-left name in a Unicode isolate after a left-to-right mark, so that it does not reorder the sentence around it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? `\u200E\u2068${name}\u2069` : name;
}

export function getFirstName({ displayName }: { displayName: string }): string {
  return isolateName(displayName.split(' ')[0] ?? displayName);
}

/** "Maya", "Maya, Theo and Amara", "Maya, Theo and 4 others". */
export function formatNameList(names: string[]): string {
  const parts =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, 2), `${names.length - 2} others`]
      : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** member is null when a block or an account deletion hides them. */
export function getMemberName(
  member: UserSummary | null,
  viewerId: string,
): string {
  if (!member) {
    return 'Someone';
  }
  return member.id === viewerId ? 'You' : getFirstName(member);
}
