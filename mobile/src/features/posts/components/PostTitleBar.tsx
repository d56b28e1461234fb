import type { Post } from '@sameroll/contracts/posts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { RoundButton } from '../../../components/RoundButton';
import { TitleBar } from '../../../components/TitleBar';
import { UserAvatar } from '../../../components/UserAvatar';
import { useTimeText } from '../../../components/useTimeText';
import { useAccount } from '../../../context/AccountContext';
import { formatRelativeTime } from '../../../utils/formatTime';
import { VISIBILITY_OPTIONS } from '../../compose/lib/visibilityOptions';
import { useFriendPostMenu } from '../hooks/useFriendPostMenu';
import { useOwnPostMenu } from '../hooks/useOwnPostMenu';

export function PostTitleBar({
  post,
  onDelete,
}: {
  post: Post;
  onDelete: () => void;
}) {
  const isOwn = post.authorId === useAccount().userId;
  const showOwnPostMenu = useOwnPostMenu(post, onDelete);
  const showFriendPostMenu = useFriendPostMenu(post);
  const time = useTimeText(() => formatRelativeTime(post.createdAt));

  return (
    <TitleBar
      variant="compact"
      dismissButton="back"
      leading={<UserAvatar user={post.author} />}
      title={post.author.displayName}
      subtitle={
        post.visibility
          ? `${VISIBILITY_OPTIONS[post.visibility].title} · ${time}`
          : time
      }
      trailing={
        <RoundButton
          icon={Ellipsis}
          label="Post options"
          onPress={isOwn ? showOwnPostMenu : showFriendPostMenu}
        />
      }
    />
  );
}
