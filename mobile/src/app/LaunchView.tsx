import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../components/AppMark';
import { StatusMessage } from '../components/StatusMessage';
import { useActiveTheme } from '../theme/ThemeScope';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

/** Continues the native launch screen while the session is read. */
export function LaunchView() {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  return (
    <View style={styles.screen}>
      <AppMark size={96} color={colors.primary} />
    </View>
  );
}

export function FailureView({
  onRetry,
  children,
}: {
  onRetry: () => unknown;
  children?: ReactNode;
}) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.screen}>
      <StatusMessage
        isError
        icon={CircleAlert}
        title="Something went wrong"
        description="Your photos, and anything waiting to be sent, are safe."
        action={{ title: 'Try again', onPress: onRetry }}
      />
      {children}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
