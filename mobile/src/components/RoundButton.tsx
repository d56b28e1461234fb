import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconGlyph } from './Icon';
import { IndicatorDot } from './IndicatorDot';
import { PressableArea, type PressableAreaProps } from './PressableArea';

const ICON_COLORS = {
  outlined: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
} as const;

interface RoundButtonProps extends PressableAreaProps {
  icon: IconGlyph;
  variant?: keyof typeof ICON_COLORS;
  hasIndicator?: boolean;
  /** Fills the icon with the primary colour. */
  isHighlighted?: boolean;
}

export function RoundButton({
  icon,
  variant = 'outlined',
  hasIndicator,
  isHighlighted,
  style,
  ...props
}: RoundButtonProps) {
  const styles = useStyles(buildStyles);
  return (
    <PressableArea {...props} style={[styles.button, styles[variant], style]}>
      <Icon
        glyph={icon}
        size={22}
        color={isHighlighted ? 'primary' : ICON_COLORS[variant]}
        isFilled={isHighlighted}
      />
      {hasIndicator && <IndicatorDot style={styles.indicator} />}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: CONTROL_HEIGHT.minimum,
      height: CONTROL_HEIGHT.minimum,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    outlined: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    primary: { backgroundColor: colors.primary },
    plain: {},
    indicator: { position: 'absolute', top: 1, right: 1 },
  });
