import type { UserSummary } from '@sameroll/contracts/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { ThemedText } from './ThemedText';
import { UserAvatar } from './UserAvatar';

interface UserLineProps {
  user: UserSummary;
  /** Defaults to the username. */
  subtitle?: string;
  /** Shown after the subtitle. */
  badge?: ReactNode;
  /** Controls at the end of the line. They move below it when the name would have no room. */
  children?: ReactNode;
}

export function UserLine({
  user,
  subtitle = `@${user.username}`,
  badge,
  children,
}: UserLineProps) {
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  return (
    <View style={styles.line}>
      <View style={[styles.identity, hasLargeText && styles.wideIdentity]}>
        <UserAvatar user={user} />
        <View accessible style={styles.names}>
          <ThemedText variant="strong" align="left" numberOfLines={lineCount}>
            {user.displayName}
          </ThemedText>
          <View style={styles.details}>
            <ThemedText
              variant="caption"
              align="left"
              color="textSecondary"
              numberOfLines={lineCount}
              style={styles.subtitle}
            >
              {subtitle}
            </ThemedText>
            {badge}
          </View>
        </View>
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  identity: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  wideIdentity: { flexBasis: 205 },
  names: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  subtitle: { maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
