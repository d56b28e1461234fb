import Aperture from 'lucide-react-native/icons/aperture';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../components/Icon';
import { IndicatorDot } from '../components/IndicatorDot';
import { PressableArea } from '../components/PressableArea';
import { ThemedText } from '../components/ThemedText';
import { RADIUS } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

const SWAP_ACTIONS = [{ name: 'swap', label: 'Swap this tab' }];

interface BottomBarTabProps {
  title: string;
  icon: IconGlyph;
  isSelected: boolean;
  /** Draws the tab as a shutter button while another tab is selected. */
  isShutter?: boolean;
  hasUnread?: boolean;
  onPress: () => void;
  /** Offered as an accessibility action, because screen readers consume the double tap. */
  onSwap?: () => void;
}

export function BottomBarTab({
  title,
  icon,
  isSelected,
  isShutter,
  hasUnread,
  onPress,
  onSwap,
}: BottomBarTabProps) {
  const styles = useStyles(buildStyles);
  return (
    <PressableArea
      role="tab"
      label={hasUnread ? `${title}, unread` : title}
      aria-selected={isSelected}
      accessibilityActions={onSwap && SWAP_ACTIONS}
      onAccessibilityAction={onSwap}
      onPress={onPress}
      style={styles.tab}
    >
      {isShutter && !isSelected ? (
        <View style={styles.shutterRing}>
          <View style={styles.shutter}>
            <Icon glyph={Aperture} color="onPrimary" size={26} />
          </View>
        </View>
      ) : (
        <>
          <View style={[styles.pill, isSelected && styles.selectedPill]}>
            <Icon
              glyph={icon}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              size={isSelected ? 19 : 22}
            />
            {hasUnread && !isSelected && (
              <IndicatorDot style={styles.indicator} />
            )}
          </View>
          <ThemedText
            color={isSelected ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.title}
          >
            {title}
          </ThemedText>
        </>
      )}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tab: {
      flex: 1,
      height: 68,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    pill: {
      width: 42,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 15,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primary },
    indicator: { position: 'absolute', top: 0, right: 4 },
    title: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
    shutterRing: {
      padding: 3,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    shutter: {
      padding: 11,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
  });
