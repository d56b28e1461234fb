import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Friend } from '@sameroll/contracts/friends';
import { useState } from 'react';
import { View } from 'react-native';

import { InlineError } from '../../../components/InlineError';
import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { PillButton } from '../../../components/PillButton';
import { QueryFallback } from '../../../components/QueryFallback';
import { SheetSearchInput } from '../../../components/SheetSearchInput';
import { SkeletonUserRows } from '../../../components/SkeletonShape';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { toggleItem } from '../../../utils/toggleItem';
import { useFriends } from '../hooks/useFriends';
import { filterUsers } from '../lib/filterUsers';
import { NoFriendsMessage } from './NoFriendsMessage';

const SEARCH_MIN_FRIEND_COUNT = 8;

interface FriendPickerSheetProps {
  title: string;
  confirmTitle: string;
  isSingleChoice?: boolean;
  initialIds?: string[];
  /** Friends who cannot be chosen, such as current members. */
  excludedIds?: string[];
  isBusy?: boolean;
  errorText?: string | null;
  /** Receives at least one id. The caller closes the sheet. */
  onConfirm: (friendIds: string[]) => void;
  onClose: () => void;
}

export function FriendPickerSheet({
  title,
  confirmTitle,
  isSingleChoice = false,
  initialIds = [],
  excludedIds = [],
  isBusy,
  errorText,
  onConfirm,
  onClose,
}: FriendPickerSheetProps) {
  const friends = useFriends();
  const [checkedIds, setCheckedIds] = useState(initialIds);
  const [searchText, setSearchText] = useState('');
  const candidates =
    friends.data?.filter(friend => !excludedIds.includes(friend.id)) ?? [];
  const isSearchable = candidates.length >= SEARCH_MIN_FRIEND_COUNT;
  const selectedIds = checkedIds.filter(id =>
    candidates.some(friend => friend.id === id),
  );

  function toggleFriend(friendId: string) {
    if (isSingleChoice) {
      setCheckedIds([friendId]);
    } else {
      setCheckedIds(ids => toggleItem(ids, friendId));
    }
  }

  function renderEmptyList() {
    if (!friends.data) {
      return <QueryFallback query={friends} skeleton={<SkeletonUserRows />} />;
    }
    if (friends.data.length === 0) {
      return <NoFriendsMessage onLeave={onClose} />;
    }
    return (
      <ThemedText color="textSecondary" align="center">
        {searchText
          ? 'No friend has that name.'
          : 'All your friends are already here.'}
      </ThemedText>
    );
  }

  function renderFriend(friend: Friend) {
    return (
      <OptionRow
        key={friend.id}
        role={isSingleChoice ? 'radio' : 'checkbox'}
        title={friend.displayName}
        subtitle={`@${friend.username}`}
        leading={<UserAvatar user={friend} />}
        isChecked={selectedIds.includes(friend.id)}
        onPress={() => toggleFriend(friend.id)}
      />
    );
  }

  return (
    <ModalSheet isTall={isSearchable} title={title} onClose={onClose}>
      {isSearchable ? (
        <>
          <SheetSearchInput
            label="Search friends"
            onChangeText={setSearchText}
          />
          <BottomSheetFlatList<Friend>
            data={filterUsers(candidates, searchText)}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={renderEmptyList()}
            renderItem={({ item }: { item: Friend }) => renderFriend(item)}
          />
        </>
      ) : (
        <View>
          {candidates.length > 0
            ? candidates.map(renderFriend)
            : renderEmptyList()}
        </View>
      )}
      <InlineError text={errorText} />
      <PillButton
        title={confirmTitle}
        isBusy={isBusy}
        isDisabled={selectedIds.length === 0}
        onPress={() => onConfirm(selectedIds)}
      />
    </ModalSheet>
  );
}
