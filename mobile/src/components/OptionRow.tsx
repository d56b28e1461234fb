import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useHasLargeText } from '../theme/useHasLargeText';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconGlyph } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableArea } from './PressableArea';
import { SelectionMark, type SelectionRole } from './SelectionMark';
import { ThemedText } from './ThemedText';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  /** Shown in place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Makes the row a radio button, a checkbox or a switch whose state is isChecked. */
  role?: SelectionRole;
  isChecked?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** A row of a menu, a picker or a settings card. */
export function OptionRow({
  title,
  subtitle,
  icon,
  leading,
  role,
  isChecked = false,
  hasChevron,
  isDestructive,
  isDisabled,
  onPress,
}: OptionRowProps) {
  const styles = useStyles(buildStyles);
  const hasLargeText = useHasLargeText();
  const iconColor = isChecked ? 'primary' : 'textSecondary';

  return (
    <PressableArea
      role={role}
      label={[title, subtitle].filter(Boolean).join(', ')}
      aria-checked={role && isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, role === 'radio' && isChecked && styles.selected]}
    >
      {leading}
      {icon && !hasLargeText && (
        <IconBadge icon={icon} color={isDestructive ? 'danger' : iconColor} />
      )}
      <View style={styles.text}>
        <ThemedText
          variant="strong"
          align="left"
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" align="left" color="textSecondary">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {role && <SelectionMark role={role} isChecked={isChecked} />}
      {hasChevron && <Icon glyph={ChevronRight} color="textSecondary" />}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: CONTROL_HEIGHT.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: 10,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.field + 2,
    },
    selected: { backgroundColor: colors.primaryContainer },
    text: { flex: 1 },
  });
