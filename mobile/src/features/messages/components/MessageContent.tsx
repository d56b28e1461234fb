import type { Message } from '@sameroll/contracts/messages';
import { Pressable, StyleSheet } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { getMemberName } from '../../../utils/formatNames';
import { formatTimeOfDay } from '../../../utils/formatTime';
import { GameBubble } from '../../games/components/GameBubble';
import { InstantBubble } from '../../instants/components/InstantBubble';
import { PollBubble } from '../../polls/components/PollBubble';
import { SnapPrint } from './SnapPrint';
import { TextBubble } from './TextBubble';

interface MessageContentProps {
  message: Message;
  onOpenMenu: () => void;
}

export function MessageContent({ message, onOpenMenu }: MessageContentProps) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const { userId } = useAccount();
  const isOwn = message.senderId === userId;
  const senderName = getMemberName(message.sender, userId);
  const time = formatTimeOfDay(message.createdAt);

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
          onPress={() => navigation.navigate('ChatPhotoViewer', message.body)}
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
          <PollBubble message={message} />
        </Pressable>
      );
    case 'game':
      return (
        <Pressable accessible={false} onLongPress={onOpenMenu}>
          <GameBubble message={message} />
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
