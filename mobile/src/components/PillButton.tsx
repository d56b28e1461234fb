import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { useActiveTheme } from '../theme/ThemeScope';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconGlyph } from './Icon';
import { PressableArea, type PressableAreaProps } from './PressableArea';
import { ThemedText } from './ThemedText';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  plain: 'primary',
} as const;

interface PillButtonProps extends Omit<PressableAreaProps, 'label'> {
  title: string;
  /** Defaults to title. */
  label?: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconGlyph;
  isBusy?: boolean;
  /** For a button inside a row. */
  isCompact?: boolean;
}

export function PillButton({
  title,
  label = title,
  variant = 'primary',
  icon,
  isBusy = false,
  isCompact = false,
  isDisabled = false,
  style,
  ...props
}: PillButtonProps) {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  const color = props.isReadOnly ? 'textSecondary' : CONTENT_COLORS[variant];

  return (
    <PressableArea
      {...props}
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} />
      )}
      <ThemedText
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </ThemedText>
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: CONTROL_HEIGHT.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.pill,
    },
    compact: { minHeight: CONTROL_HEIGHT.minimum },
    primary: { backgroundColor: colors.primary },
    secondary: {
      backgroundColor: colors.surfaceVariant,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    danger: { backgroundColor: colors.danger },
    plain: {},
    title: { flexShrink: 1 },
  });
