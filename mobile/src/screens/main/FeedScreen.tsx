import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';

import { AppMark } from '../../components/AppMark';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StatusMessage } from '../../components/StatusMessage';
import { TitleBar } from '../../components/TitleBar';
import { ActivityButton } from '../../features/activity/components/ActivityButton';
import { FailedComments } from '../../features/comments/components/FailedComments';
import { useFailedComments } from '../../features/comments/hooks/useFailedComments';
import { useHasIncomingRequests } from '../../features/friends/hooks/useFriendRequests';
import { useFriends } from '../../features/friends/hooks/useFriends';
import { EmptyFeedMessage } from '../../features/posts/components/EmptyFeedMessage';
import { FeedCard } from '../../features/posts/components/FeedCard';
import { PostSkeleton } from '../../features/posts/components/PostSkeleton';
import { useFeed } from '../../features/posts/hooks/useFeed';
import { useRootNavigation } from '../../navigation/routes/useRootNavigation';
import { SPACING } from '../../theme/metrics';
import { useActiveTheme } from '../../theme/ThemeScope';

export function FeedScreen() {
  const navigation = useRootNavigation();
  const { colors } = useActiveTheme();
  const feed = useFeed();
  const hasFriends = Boolean(useFriends().data?.length);
  const hasRequests = useHasIncomingRequests();
  const failedComments = useFailedComments();

  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Feed"
          leading={<AppMark size={32} color={colors.primary} />}
          trailing={
            <>
              <RoundButton
                icon={Users}
                label={hasRequests ? 'Friends, new requests' : 'Friends'}
                hasIndicator={hasRequests}
                onPress={() => navigation.navigate('Friends')}
              />
              <ActivityButton />
            </>
          }
        />
      }
    >
      <QueryList
        query={feed}
        keyExtractor={post => post.id}
        renderItem={({ item }) => <FeedCard post={item} />}
        estimatedItemSize={600}
        gap={SPACING.md}
        onViewableItemsChanged={({ end }) => feed.reportLastVisibleIndex(end)}
        header={
          failedComments.length > 0 ? (
            <FailedComments operations={failedComments} />
          ) : undefined
        }
        skeleton={<PostSkeleton />}
        emptyMessage={<EmptyFeedMessage hasFriends={hasFriends} />}
        footer={<StatusMessage icon={CircleCheck} title="You're caught up" />}
      />
    </ScreenFrame>
  );
}
