import { useQuery } from '@tanstack/react-query';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { InstantMessage } from '../../../api/instants';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useStyles } from '../../../theme/useStyles';
import { formatTimeOfDay } from '../../../utils/formatTime';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { getInstantStatus, INSTANT_STATUSES } from '../lib/instantStatus';
import { createAttemptQuery } from '../lib/openingAttempts';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

interface InstantBubbleProps {
  message: InstantMessage;
  /** Opens the message's menu. A plain press does too, when there is no photo to open. */
  onLongPress: () => void;
}

export function InstantBubble({ message, onLongPress }: InstantBubbleProps) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const account = useAccount();
  const { userId } = account;
  const isLocked = useIsLocked();
  const hasLargeText = useHasLargeText();
  const attempt =
    useQuery(createAttemptQuery(account, message.id)).data ?? undefined;

  const status = getInstantStatus(message.body, userId, attempt);
  const isUnviewed = status === 'received' || status === 'interrupted';
  const canOpen = isUnviewed && !isLocked;
  const isAlert = status === 'screenshotted';
  const { icon, title: statusTitle } = INSTANT_STATUSES[status];
  const title = isUnviewed && isLocked ? 'View it later' : statusTitle;
  const subtitle = isUnviewed ? 'Instant · opens once' : 'Instant';
  const time = formatTimeOfDay(message.createdAt);

  function openViewer() {
    Keyboard.dismiss();
    navigation.navigate('InstantViewer', {
      instantId: message.id,
      sender: message.sender,
    });
  }

  return (
    <PressableArea
      label={`${title}, ${subtitle}, ${time}`}
      onPress={canOpen ? openViewer : onLongPress}
      onLongPress={onLongPress}
      accessibilityActions={LONG_PRESS_ACTIONS}
      onAccessibilityAction={onLongPress}
      style={[
        styles.bubble,
        message.senderId === userId ? styles.outgoing : styles.incoming,
        canOpen && styles.highlighted,
      ]}
    >
      {!hasLargeText && canOpen && (
        <View style={styles.openIcon}>
          <Icon glyph={icon} color="onPrimary" size={22} />
        </View>
      )}
      {!hasLargeText && !canOpen && (
        <IconBadge icon={icon} color={isAlert ? 'danger' : 'textSecondary'} />
      )}
      <View style={styles.texts}>
        <ThemedText
          variant="label"
          color={isAlert ? 'danger' : 'text'}
          style={styles.title}
        >
          {title}
        </ThemedText>
        <View style={styles.details}>
          <ThemedText
            variant="caption"
            color="textSecondary"
            style={styles.subtitle}
          >
            {subtitle}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {time}
          </ThemedText>
        </View>
      </View>
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bubble: {
      minWidth: 216,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: SPACING.sm,
      paddingRight: SPACING.md,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    outgoing: { borderBottomRightRadius: 6 },
    incoming: { borderBottomLeftRadius: 6 },
    highlighted: {
      padding: 10,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    openIcon: {
      width: CONTROL_HEIGHT.button,
      height: CONTROL_HEIGHT.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
    title: { fontWeight: '700' },
    subtitle: { flexShrink: 1 },
    details: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      columnGap: SPACING.lg,
    },
  });
