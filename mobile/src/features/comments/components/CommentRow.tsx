import type { Comment } from '@sameroll/contracts/comments';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useTimeText } from '../../../components/useTimeText';
import { useAccount } from '../../../context/AccountContext';
import type { CommentPayload } from '../../../offline/operations/commentOperation';
import type { PendingOperation } from '../../../offline/pendingOperation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { formatRelativeTime } from '../../../utils/formatTime';
import { useProfile } from '../../profile/hooks/useProfile';
import { PendingStatus } from '../../queue/components/PendingStatus';
import { useCommentMenu } from '../hooks/useCommentMenu';

const AVATAR_SIZE = 34;

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
}

export const CommentRow = memo(function CommentRow({
  comment,
  postAuthorId,
}: CommentRowProps) {
  const styles = useStyles(buildStyles);
  const showCommentMenu = useCommentMenu(comment, postAuthorId);
  const isOwn = comment.userId === useAccount().userId;
  const name = isOwn ? 'You' : comment.user.displayName;
  const time = useTimeText(() => formatRelativeTime(comment.createdAt));

  return (
    <View style={styles.row}>
      <UserAvatar user={comment.user} size={AVATAR_SIZE} />
      <PressableArea
        label={`${name}, ${time}: ${comment.body}`}
        accessibilityHint="Shows options for this comment"
        onPress={showCommentMenu}
        style={[styles.bubble, styles.sent]}
      >
        <View style={styles.header}>
          <ThemedText variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {time}
          </ThemedText>
        </View>
        <ThemedText>{comment.body}</ThemedText>
      </PressableArea>
    </View>
  );
});

export function PendingCommentRow({
  operation,
}: {
  operation: PendingOperation<CommentPayload>;
}) {
  const styles = useStyles(buildStyles);
  const profile = useProfile();
  const status = <PendingStatus operation={operation} />;
  const hasFailed = operation.errorCode !== null;

  return (
    <View style={styles.row}>
      <UserAvatar user={profile} size={AVATAR_SIZE} />
      <View style={[styles.bubble, styles.pending]}>
        <View style={styles.header}>
          <ThemedText variant="label">You</ThemedText>
          {!hasFailed && status}
        </View>
        <ThemedText selectable>{operation.payload.body}</ThemedText>
        {hasFailed && status}
      </View>
    </View>
  );
}

const buildStyles = ({ colors, isHighContrast }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    bubble: {
      flex: 1,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.field + 2,
      borderTopLeftRadius: RADIUS.print,
      borderWidth: 1,
    },
    sent: {
      borderColor: isHighContrast ? colors.outline : colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    pending: { borderStyle: 'dashed', borderColor: colors.textSecondary },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    name: { flexShrink: 1 },
  });
