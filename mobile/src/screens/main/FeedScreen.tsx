import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';

import { AppMark } from '../../components/AppMark';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import {
  SkeletonShape,
  SkeletonUserLine,
} from '../../components/SkeletonShape';
import { StatusMessage } from '../../components/StatusMessage';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TitleBar } from '../../components/TitleBar';
import { useHasIncomingRequests } from '../../features/friends/hooks/useFriendRequests';
import { useFriends } from '../../features/friends/hooks/useFriends';
import { EmptyFeedMessage } from '../../features/posts/components/EmptyFeedMessage';
import { FeedCard } from '../../features/posts/components/FeedCard';
import { useFeed } from '../../features/posts/hooks/useFeed';
import { useRootNavigation } from '../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useActiveTheme } from '../../theme/ThemeScope';

export function FeedScreen() {
  const navigation = useRootNavigation();
  const { colors } = useActiveTheme();
  const feed = useFeed();
  const hasFriends = Boolean(useFriends().data?.length);
  const hasRequests = useHasIncomingRequests();

  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Feed"
          leading={<AppMark size={32} color={colors.primary} />}
          trailing={
            <RoundButton
              icon={Users}
              label={hasRequests ? 'Friends, new requests' : 'Friends'}
              hasIndicator={hasRequests}
              onPress={() => navigation.navigate('Friends')}
            />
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
        skeleton={
          <SurfaceCard>
            <SkeletonUserLine />
            <SkeletonShape height={400} borderRadius={RADIUS.photo} />
            <SkeletonShape width="70%" height={14} />
          </SurfaceCard>
        }
        emptyMessage={<EmptyFeedMessage hasFriends={hasFriends} />}
        footer={<StatusMessage icon={CircleCheck} title="You're caught up" />}
      />
    </ScreenFrame>
  );
}
