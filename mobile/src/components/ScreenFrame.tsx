import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { FocusedStatusBar } from './FocusedStatusBar';
import { OfflineStrip } from './OfflineStrip';

/** Null when the screen has no footer. */
export const FooterHeightContext = createContext<number | null>(null);

/** The height at the bottom of the screen's body that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const hasFooter = useContext(FooterHeightContext) !== null;
  return hasFooter ? 0 : (tabBarHeight ?? insets.bottom);
}

interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({ header, footer, children }: ScreenFrameProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar />
      {header}
      <OfflineStrip />
      <FooterHeightContext value={footer ? footerHeight : null}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ paddingBottom: bottomInset }}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.background,
    },
  });
