import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconGlyph } from './Icon';
import { PrintFrame } from './PrintFrame';

/** Decorative: three fanned prints without photos, the top one with an icon. */
export function BlankPrints({ icon }: { icon: IconGlyph }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.prints}>
      <PrintFrame style={[styles.print, styles.left]}>
        <View style={styles.photo} />
      </PrintFrame>
      <PrintFrame style={[styles.print, styles.right]}>
        <View style={styles.photo} />
      </PrintFrame>
      <PrintFrame style={[styles.print, styles.top]}>
        <View style={[styles.photo, styles.topPhoto]}>
          <Icon glyph={icon} color="primary" size={34} />
        </View>
      </PrintFrame>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    prints: { marginBottom: SPACING.md },
    print: {
      padding: 6,
      paddingBottom: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: '0 3px 10px rgba(43, 33, 26, 0.12)',
    },
    left: {
      position: 'absolute',
      transform: [
        { translateX: -48 },
        { translateY: 6 },
        { rotate: '-12deg' },
        { scale: 0.84 },
      ],
    },
    right: {
      position: 'absolute',
      transform: [
        { translateX: 48 },
        { translateY: 6 },
        { rotate: '10deg' },
        { scale: 0.84 },
      ],
    },
    top: { transform: [{ rotate: '-2deg' }] },
    photo: {
      width: 72,
      height: 86,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
    topPhoto: { backgroundColor: colors.primaryContainer },
  });
