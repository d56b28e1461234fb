import type { Notification } from '@sameroll/contracts/notifications';
import { CommonActions } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IndicatorDot } from '../../../components/IndicatorDot';
import { PressableArea } from '../../../components/PressableArea';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useTimeText } from '../../../components/useTimeText';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { isolateName } from '../../../utils/formatNames';
import { formatRelativeTime } from '../../../utils/formatTime';
import { SnapImage } from '../../media/components/SnapImage';
import { describeAction, getQuotedText } from '../lib/describeNotification';
import { getSubjectRoute } from '../lib/subjectRoute';

export function ActivityRow({ notification }: { notification: Notification }) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const { actor, snap, isRead } = notification;
  const action = describeAction(notification);
  const quotedText = getQuotedText(notification);
  const time = useTimeText(() => formatRelativeTime(notification.createdAt));
  const { name, params } = getSubjectRoute(notification);

  return (
    <PressableArea
      label={[
        `${actor.displayName} ${action}`,
        quotedText,
        time,
        !isRead && 'unread',
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}
    >
      <SurfaceCard style={[styles.card, !isRead && styles.unread]}>
        <UserAvatar user={actor} />
        <View style={styles.text}>
          <ThemedText align="left">
            <ThemedText variant="strong">
              {isolateName(actor.displayName)}
            </ThemedText>{' '}
            {action}
          </ThemedText>
          {quotedText ? (
            <ThemedText align="left" color="textSecondary" numberOfLines={2}>
              {quotedText}
            </ThemedText>
          ) : null}
          <ThemedText variant="caption" color="textSecondary">
            {time}
          </ThemedText>
        </View>
        {snap && (
          <SnapImage snap={snap} size="thumbnail" style={styles.thumbnail} />
        )}
        {!isRead && <IndicatorDot />}
      </SurfaceCard>
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    unread: { backgroundColor: colors.primaryContainer },
    text: { flex: 1, gap: 2 },
    thumbnail: { width: 42, height: 56, borderRadius: 10 },
  });
