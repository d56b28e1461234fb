import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IndicatorDot } from '../../../components/IndicatorDot';
import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { useTimeText } from '../../../components/useTimeText';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useStyles } from '../../../theme/useStyles';
import { formatPreviewTime } from '../../messages/lib/messageTime';
import {
  formatStreak,
  StreakBadge,
} from '../../streaks/components/StreakBadge';
import { useChatStreakCount } from '../hooks/useChatStreakCount';
import { findPeer, getChatTitle } from '../lib/chatNames';
import { getChatPreview, getPendingPreview } from '../lib/chatPreview';
import type { ChatRow } from '../lib/chatRows';
import { ChatAvatar } from './ChatAvatar';

export const ChatListItem = memo(function ChatListItem({
  chat,
  pendingMessage,
}: ChatRow) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const { userId } = useAccount();
  const { isUnread, isMuted, lastMessage } = chat;
  const title = getChatTitle(chat, userId);
  const peer = findPeer(chat, userId);
  const streakCount = useChatStreakCount(chat);
  const time = useTimeText(
    () => lastMessage && formatPreviewTime(lastMessage.createdAt),
  );
  const preview = pendingMessage
    ? getPendingPreview(pendingMessage)
    : getChatPreview(chat, userId);
  const lineCount = useHasLargeText() ? 2 : 1;
  const labelParts = [
    title,
    isUnread && 'unread',
    preview.text,
    time,
    streakCount > 0 && formatStreak(streakCount),
    isMuted && 'muted',
  ];

  return (
    <PressableArea
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { chatId: chat.id })}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <ChatAvatar chat={chat} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={[styles.line, styles.fill]}>
            <ThemedText
              variant="strong"
              align="left"
              numberOfLines={lineCount}
              style={styles.title}
            >
              {title}
            </ThemedText>
            {peer && <StreakBadge friendId={peer.id} variant="inline" />}
            {isMuted && (
              <Icon glyph={BellOff} color="textSecondary" size={14} />
            )}
          </View>
          <ThemedText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {time}
          </ThemedText>
        </View>
        <View style={styles.line}>
          {preview.icon && (
            <Icon
              glyph={preview.icon}
              color={isUnread ? 'primary' : 'textSecondary'}
              size={17}
            />
          )}
          <ThemedText
            variant="label"
            align="left"
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={lineCount}
            style={[styles.fill, !isUnread && styles.readPreview]}
          >
            {preview.text}
          </ThemedText>
          {isUnread && <IndicatorDot />}
        </View>
      </View>
    </PressableArea>
  );
});

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      paddingRight: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    unreadCard: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    lines: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
    title: { flexShrink: 1 },
    readPreview: { fontWeight: '400' },
  });
