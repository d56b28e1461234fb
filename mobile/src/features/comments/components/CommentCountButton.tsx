import type { Post } from '@sameroll/contracts/posts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import type { PendingOperation } from '../../../offline/pendingOperation';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { usePendingComments } from '../hooks/usePendingComments';
import { formatCommentCount } from '../lib/formatCommentCount';

const QUEUE_STATES = {
  empty: { glyph: MessageCircle, color: 'text', labelSuffix: '' },
  waiting: {
    glyph: Clock,
    color: 'primary',
    labelSuffix: ', yours is waiting',
  },
  failed: {
    glyph: CircleAlert,
    color: 'danger',
    labelSuffix: ", yours couldn't be posted",
  },
} as const;

function getQueueState(operations: PendingOperation[]) {
  if (operations.some(operation => operation.errorCode)) {
    return QUEUE_STATES.failed;
  }
  return operations.length > 0 ? QUEUE_STATES.waiting : QUEUE_STATES.empty;
}

export function CommentCountButton({
  post,
  onPress,
}: {
  post: Post;
  onPress: () => void;
}) {
  const styles = useStyles(buildStyles);
  const { labelSuffix, ...icon } = getQueueState(usePendingComments(post.id));
  return (
    <PressableArea
      label={formatCommentCount(post.commentCount) + labelSuffix}
      onPress={onPress}
      style={styles.button}
    >
      <Icon {...icon} />
      {post.commentCount > 0 && (
        <ThemedText variant="label">{post.commentCount}</ThemedText>
      )}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: CONTROL_HEIGHT.minimum,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceVariant,
    },
  });
