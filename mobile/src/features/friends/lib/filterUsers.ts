import { normalizeUsername, type UserSummary } from '@sameroll/contracts/users';

function foldText(text: string): string {
  return normalizeUsername(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Matches names and usernames, ignoring case and accents. */
export function filterUsers<User extends UserSummary>(
  users: User[],
  searchText: string,
): User[] {
  const term = foldText(searchText);
  return users.filter(
    user =>
      foldText(user.displayName).includes(term) || user.username.includes(term),
  );
}
