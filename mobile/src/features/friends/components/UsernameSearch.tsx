import {
  normalizeUsername,
  USERNAME_MIN_LENGTH,
  usernameSchema,
} from '@sameroll/contracts/users';
import { useState } from 'react';

import { LabeledInput } from '../../../components/LabeledInput';
import { QueryFallback } from '../../../components/QueryFallback';
import { SkeletonUserRows } from '../../../components/SkeletonShape';
import { ThemedText } from '../../../components/ThemedText';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useUserSearch } from '../hooks/useUserSearch';
import { UserListItem } from './UserListItem';

const SEARCH_DELAY_MS = 250;

function SearchResults({ username }: { username: string }) {
  const search = useUserSearch(username);
  if (!search.data) {
    return (
      <QueryFallback
        query={search}
        skeleton={<SkeletonUserRows rowCount={1} />}
      />
    );
  }
  if (search.data.length === 0) {
    return (
      <ThemedText color="textSecondary">
        No one found. Try their whole username, or ask for their invite code.
      </ThemedText>
    );
  }
  return search.data.map(user => <UserListItem key={user.id} user={user} />);
}

export function UsernameSearch() {
  const [searchText, setSearchText] = useState('');
  const username = normalizeUsername(
    useDebouncedValue(searchText, SEARCH_DELAY_MS),
  );
  const isValid = usernameSchema.safeParse(username).success;
  const isTooShort = username.length < USERNAME_MIN_LENGTH;

  return (
    <>
      <LabeledInput
        label="Search by username"
        placeholder="@username"
        hint={
          username && isTooShort
            ? `Type at least ${USERNAME_MIN_LENGTH} characters.`
            : undefined
        }
        errorText={
          isValid || isTooShort
            ? null
            : 'Usernames have up to 20 letters, numbers, dots and underscores.'
        }
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {isValid && <SearchResults username={username} />}
    </>
  );
}
