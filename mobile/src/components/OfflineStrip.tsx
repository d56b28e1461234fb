import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../context/useIsOnline';
import { RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

const OFFLINE_TEXT = "You're offline";

export function OfflineStrip() {
  const styles = useStyles(buildStyles);
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? null : OFFLINE_TEXT);
  return isOnline ? null : (
    <View style={styles.strip}>
      <Icon glyph={CloudOff} color="textSecondary" size={15} />
      <ThemedText variant="caption" color="textSecondary">
        {OFFLINE_TEXT}
      </ThemedText>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      marginHorizontal: SPACING.lg,
      marginBottom: SPACING.sm,
      padding: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceVariant,
    },
  });
