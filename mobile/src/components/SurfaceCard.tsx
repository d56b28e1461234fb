import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

/** hasRows narrows the padding for OptionRow children, which bring their own. */
export function SurfaceCard({
  hasRows = false,
  style,
  ...props
}: ViewProps & { hasRows?: boolean }) {
  const styles = useStyles(buildStyles);
  return (
    <View {...props} style={[styles.card, hasRows && styles.rows, style]} />
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    rows: { gap: 0, padding: 6 },
  });
