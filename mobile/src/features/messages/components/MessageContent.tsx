import type { Message } from '@sameroll/contracts/messages';
import { Pressable, StyleSheet } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { getFirstName } from '../../../utils/formatNames';
import { InstantBubble } from '../../instants/components/InstantBubble';
import { formatMessageTime } from '../lib/messageTime';
import { SnapPrint } from './SnapPrint';
import { TextBubble } from './TextBubble';

interface MessageContentProps {
  message: Message;
  isOwn: boolean;
  onOpenMenu: () => void;
}

export function MessageContent({
  message,
  isOwn,
  onOpenMenu,
}: MessageContentProps) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const senderName = isOwn ? 'You' : getFirstName(message.sender);
  const time = formatMessageTime(message.createdAt);

  switch (message.kind) {
    case 'text':
      return (
        <PressableArea
          label={`${senderName}: ${message.body.text}, ${time}`}
          accessibilityHint="Opens the message's options"
          onPress={onOpenMenu}
          onLongPress={onOpenMenu}
        >
          <TextBubble text={message.body.text} isOwn={isOwn} time={time} />
        </PressableArea>
      );
    case 'snap':
      return (
        <PressableArea
          label={`${senderName} sent a snap, ${time}`}
          onPress={() => navigation.navigate('PhotoViewer', message.body)}
          onLongPress={onOpenMenu}
        >
          <SnapPrint photo={message.body.snap} />
        </PressableArea>
      );
    case 'instant':
      return <InstantBubble message={message} onLongPress={onOpenMenu} />;
    case 'poll':
      return (
        <Pressable accessible={false} onLongPress={onOpenMenu}>
          <ThemedText>Poll</ThemedText>
        </Pressable>
      );
    case 'game':
      return (
        <Pressable accessible={false} onLongPress={onOpenMenu}>
          <ThemedText>Game</ThemedText>
        </Pressable>
      );
    case 'deleted':
      return (
        <ThemedText
          variant="caption"
          color="textSecondary"
          style={styles.deleted}
        >
          Message deleted
        </ThemedText>
      );
  }
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    deleted: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: colors.outline,
      fontStyle: 'italic',
    },
  });
