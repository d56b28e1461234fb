import type { UserSummary } from '@sameroll/contracts/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ThemedText } from './ThemedText';
import { UserAvatar } from './UserAvatar';

interface UserLineProps {
  user: UserSummary;
  /** Defaults to the username. */
  subtitle?: string;
  /** Controls at the end of the line. They move below it when the name would have no room. */
  children?: ReactNode;
}

export function UserLine({
  user,
  subtitle = `@${user.username}`,
  children,
}: UserLineProps) {
  return (
    <View style={styles.line}>
      <View style={styles.identity}>
        <UserAvatar user={user} />
        <View accessible style={styles.names}>
          <ThemedText variant="strong" align="left" numberOfLines={1}>
            {user.displayName}
          </ThemedText>
          <ThemedText
            variant="caption"
            align="left"
            color="textSecondary"
            numberOfLines={1}
          >
            {subtitle}
          </ThemedText>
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
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  names: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
