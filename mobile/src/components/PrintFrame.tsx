import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { FILM_COLORS } from '../theme/palettes';

/** The white border of a paper print. */
export function PrintFrame({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.paper, style]} />;
}

const styles = StyleSheet.create({
  paper: {
    padding: 7,
    borderRadius: RADIUS.print,
    backgroundColor: FILM_COLORS.paper,
    boxShadow: '0 4px 14px rgba(43, 33, 26, 0.22)',
  },
});
