import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconGlyph } from './Icon';

interface IconBadgeProps {
  icon: IconGlyph;
  size?: number;
  color?: 'textSecondary' | 'primary' | 'danger';
}

export function IconBadge({
  icon,
  size = 38,
  color = 'textSecondary',
}: IconBadgeProps) {
  const styles = useStyles(buildStyles);
  return (
    <View
      style={[
        styles.badge,
        color === 'primary' && styles.tinted,
        { width: size, height: size },
      ]}
    >
      <Icon glyph={icon} color={color} size={size / 2} />
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceVariant,
    },
    tinted: { backgroundColor: colors.primaryContainer },
  });
