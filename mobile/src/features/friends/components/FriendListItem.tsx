import type { Friend } from '@sameroll/contracts/friends';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { RoundButton } from '../../../components/RoundButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserLine } from '../../../components/UserLine';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { StreakBadge } from '../../streaks/components/StreakBadge';
import { useFriendMenu } from '../hooks/useFriendMenu';
import { useSetBestFriend } from '../hooks/useSetBestFriend';

export const FriendListItem = memo(function FriendListItem({
  friend,
}: {
  friend: Friend;
}) {
  const bestFriendUpdate = useSetBestFriend(friend.id);
  const openMenu = useFriendMenu(friend);
  const isNarrow = useIsNarrowLayout();

  return (
    <SurfaceCard style={styles.card}>
      <UserLine
        user={friend}
        badge={
          isNarrow && (
            <StreakBadge showsZero friendId={friend.id} variant="inline" />
          )
        }
      >
        {!isNarrow && <StreakBadge showsZero friendId={friend.id} />}
        <RoundButton
          role="checkbox"
          aria-checked={friend.isBestFriend}
          label={`Best Friend: ${friend.displayName}`}
          icon={Star}
          variant="plain"
          isHighlighted={friend.isBestFriend}
          onPress={() => bestFriendUpdate.mutate(!friend.isBestFriend)}
        />
        <RoundButton
          label={`Options for ${friend.displayName}`}
          icon={EllipsisVertical}
          variant="plain"
          onPress={openMenu}
        />
      </UserLine>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingRight: 0 },
});
