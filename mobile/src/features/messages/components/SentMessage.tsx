import type { Message } from '@sameroll/contracts/messages';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { useDisplayPreferences } from '../../../context/DeviceContext';
import { SPACING } from '../../../theme/metrics';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { MessageContent } from './MessageContent';

export const MESSAGE_MAX_WIDTH = '82%';

interface SentMessageProps {
  message: Message;
  isInGroup: boolean;
  isFirstOfRun: boolean;
}

export function SentMessage({
  message,
  isInGroup,
  isFirstOfRun,
}: SentMessageProps) {
  const { isScreenReaderEnabled } = useDisplayPreferences();
  const openMenu = useMessageMenu(message);
  const hasLargeText = useHasLargeText();
  const { kind, sender } = message;
  const isOwn = sender.id === useAccount().userId;
  const showsSender = isInGroup && !isOwn;
  // A card names its sender itself.
  const isCard = kind === 'poll' || kind === 'game';
  // Activating a text opens its menu. Other kinds need a long press, which screen readers make hard to find.
  const hasMenuButton =
    isScreenReaderEnabled && kind !== 'text' && kind !== 'deleted';

  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      {showsSender && <UserAvatar user={sender} size={30} />}
      <View
        style={[
          styles.content,
          isCard && styles.card,
          hasLargeText && styles.wide,
          hasLargeText && isCard && styles.wideCard,
        ]}
      >
        {showsSender && isFirstOfRun && !isCard && (
          <ThemedText
            aria-hidden
            variant="caption"
            color="textSecondary"
            align="left"
            numberOfLines={1}
            style={styles.senderName}
          >
            {sender.displayName}
          </ThemedText>
        )}
        <View style={!isCard && styles.bubble}>
          <MessageContent message={message} onOpenMenu={openMenu} />
        </View>
        {hasMenuButton && (
          <PillButton
            title="Message options"
            variant="plain"
            isCompact
            onPress={openMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  ownLine: { justifyContent: 'flex-end' },
  content: { maxWidth: MESSAGE_MAX_WIDTH, flexShrink: 1, gap: 2 },
  card: { width: MESSAGE_MAX_WIDTH },
  wide: { maxWidth: '100%' },
  wideCard: { width: '100%' },
  bubble: { maxWidth: '100%', alignSelf: 'flex-start' },
  senderName: { paddingHorizontal: SPACING.md, fontWeight: '600' },
});
