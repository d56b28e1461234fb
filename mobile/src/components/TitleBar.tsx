import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '../theme/metrics';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

const DISMISS_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface TitleBarProps {
  title: string;
  subtitle?: ReactNode;
  /** 'large' heads a section, 'centered' a step of a flow, and 'compact' sits beside an avatar. */
  variant?: 'large' | 'centered' | 'compact';
  /** Adds a button that leaves the screen. */
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  variant = 'large',
  dismissButton,
  leading,
  trailing,
}: TitleBarProps) {
  const navigation = useNavigation();
  const isCentered = variant === 'centered';
  const lineCount = variant === 'large' ? 2 : 1;
  const align = isCentered ? 'center' : 'left';

  return (
    <View style={styles.bar}>
      {dismissButton && (
        <RoundButton
          {...DISMISS_BUTTONS[dismissButton]}
          onPress={() => navigation.goBack()}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <ThemedText
          role="heading"
          variant={variant === 'large' ? 'heading' : 'strong'}
          align={align}
          numberOfLines={lineCount}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </ThemedText>
        {typeof subtitle === 'string' ? (
          <ThemedText
            variant="caption"
            color="textSecondary"
            align={align}
            numberOfLines={lineCount}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </ThemedText>
        ) : (
          subtitle
        )}
      </View>
      <View style={[styles.trailing, isCentered && styles.balancedTrailing]}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', gap: SPACING.sm },
  balancedTrailing: { minWidth: CONTROL_HEIGHT.minimum },
});
