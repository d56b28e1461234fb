import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

/** Marks something unread. The enclosing control's label must say so too. */
export function IndicatorDot({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles(buildStyles);
  return <View style={[styles.dot, style]} />;
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dot: {
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: colors.primary,
    },
  });
