import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';

import { JOURNAL_QUERY_KEY } from '../../api/posts';
import { QueryFallback } from '../../components/QueryFallback';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SkeletonShape } from '../../components/SkeletonShape';
import { StatusMessage } from '../../components/StatusMessage';
import { TitleBar } from '../../components/TitleBar';
import { MonthGrid } from '../../features/journal/components/MonthGrid';
import { PendingPostCard } from '../../features/journal/components/PendingPostCard';
import { RecentSnapsStrip } from '../../features/journal/components/RecentSnapsStrip';
import { useJournal } from '../../features/journal/hooks/useJournal';
import { usePendingOperations } from '../../features/queue/hooks/usePendingOperations';
import { useRemoveConfirmedOperations } from '../../features/queue/hooks/useRemoveConfirmedOperations';
import {
  navigateToTab,
  useRootNavigation,
} from '../../navigation/routes/useRootNavigation';
import { postOperation } from '../../offline/operations/postOperation';
import { RADIUS } from '../../theme/metrics';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';

export function JournalScreen() {
  const navigation = useRootNavigation();
  const journal = useJournal();
  const posts = journal.data;
  // A post whose response was lost is both published and still queued.
  const pendingPosts = usePendingOperations(postOperation).filter(
    ({ id }) => !posts?.some(post => post.id === id),
  );
  useRemoveConfirmedOperations(posts);
  useRefetchOnFocus(JOURNAL_QUERY_KEY);

  function renderPosts() {
    if (!posts) {
      const skeleton = (
        <>
          <SkeletonShape height={218} borderRadius={RADIUS.photo} />
          <SkeletonShape height={380} borderRadius={RADIUS.card} />
        </>
      );
      return <QueryFallback query={journal} skeleton={skeleton} />;
    }
    if (posts.length === 0 && pendingPosts.length === 0) {
      return (
        <StatusMessage
          icon={BookOpen}
          title="Your Journal starts with one snap"
          description="Everything you post is kept here, day by day."
          action={{
            title: 'Open Camera',
            onPress: () => navigateToTab(navigation, 'Camera'),
          }}
        />
      );
    }
    return (
      <>
        <RecentSnapsStrip posts={posts} />
        <MonthGrid journal={journal} />
      </>
    );
  }

  return (
    <ScreenFrame
      header={
        <TitleBar
          title="Journal"
          trailing={
            <RoundButton
              icon={Settings}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <ScrollBody onRefresh={journal.refetch}>
        {pendingPosts.map(operation => (
          <PendingPostCard key={operation.id} operation={operation} />
        ))}
        {renderPosts()}
      </ScrollBody>
    </ScreenFrame>
  );
}
