import type { Friend } from '@sameroll/contracts/friends';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LabeledInput } from '../../../components/LabeledInput';
import { OptionRow } from '../../../components/OptionRow';
import { QueryList } from '../../../components/QueryList';
import { SkeletonUserRows } from '../../../components/SkeletonShape';
import { StatusMessage } from '../../../components/StatusMessage';
import { UserAvatar } from '../../../components/UserAvatar';
import { SPACING } from '../../../theme/metrics';
import { NoFriendsMessage } from '../../friends/components/NoFriendsMessage';
import { useFriends } from '../../friends/hooks/useFriends';
import { filterUsers } from '../../friends/lib/filterUsers';

// Fewer rows fit below the header without scrolling.
const SEARCH_MIN_ROW_COUNT = 7;

interface RecipientListProps {
  selectedId: string | undefined;
  onSelect: (friendId: string) => void;
  /** Hidden during a search, to leave the results above the keyboard. */
  header: ReactElement;
}

/** Lists Best Friends first. */
export function RecipientList({
  selectedId,
  onSelect,
  header,
}: RecipientListProps) {
  const { data: friends, error, isPaused, refetch } = useFriends();
  const [searchText, setSearchText] = useState('');
  const rows =
    friends &&
    filterUsers(friends, searchText)
      .map(friend => ({ friend, isSelected: friend.id === selectedId }))
      .sort(
        (first, second) =>
          Number(second.friend.isBestFriend) -
          Number(first.friend.isBestFriend),
      );

  return (
    <>
      {friends && friends.length >= SEARCH_MIN_ROW_COUNT && (
        <View style={styles.search}>
          <LabeledInput
            label="Search friends"
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
          />
        </View>
      )}
      <QueryList
        query={{ data: rows, error, isPaused, refetch }}
        keyExtractor={row => row.friend.id}
        renderItem={({ item }) => (
          <RecipientRow {...item} onSelect={onSelect} />
        )}
        estimatedItemSize={60}
        gap={SPACING.xs}
        header={searchText ? undefined : header}
        skeleton={<SkeletonUserRows />}
        emptyMessage={
          searchText ? (
            <StatusMessage
              icon={Search}
              title="No friend has that name"
              action={{
                title: 'Show all friends',
                onPress: () => setSearchText(''),
              }}
            />
          ) : (
            <NoFriendsMessage />
          )
        }
      />
    </>
  );
}

const RecipientRow = memo(function RecipientRow({
  friend,
  isSelected,
  onSelect,
}: {
  friend: Friend;
  isSelected: boolean;
  onSelect: (friendId: string) => void;
}) {
  function selectFriend() {
    Keyboard.dismiss();
    onSelect(friend.id);
  }

  return (
    <OptionRow
      role="radio"
      title={friend.displayName}
      subtitle={`@${friend.username}${friend.isBestFriend ? ' · Best Friend' : ''}`}
      leading={<UserAvatar user={friend} />}
      isChecked={isSelected}
      onPress={selectFriend}
    />
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
