import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useHasUnreadChats } from '../features/chats/hooks/useChats';
import { useDoubleTap } from '../features/swap/hooks/useDoubleTap';
import { useSwapSlot } from '../features/swap/hooks/useSwapSlot';
import { SWAP_TABS } from '../features/swap/lib/swapTabs';
import { RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { BottomBarTab } from './BottomBarTab';
import type { TabRoutes } from './routes/rootRoutes';

const FIXED_TABS = {
  Feed: { title: 'Feed', icon: GalleryVerticalEnd },
  Journal: { title: 'Journal', icon: BookOpen },
  Camera: { title: 'Camera', icon: Camera, isShutter: true },
  Chats: { title: 'Chats', icon: MessageCircle },
};

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(buildStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const hasUnreadChats = useHasUnreadChats();
  const { swapTab, canSwap, showSwapPicker } = useSwapSlot();
  const doubleTap = useDoubleTap(showSwapPicker, canSwap);

  if (isKeyboardVisible) {
    return null;
  }

  const tabs = {
    ...FIXED_TABS,
    Chats: { ...FIXED_TABS.Chats, hasUnread: hasUnreadChats },
    Swap: {
      ...SWAP_TABS[swapTab],
      onSwap: canSwap ? showSwapPicker : undefined,
    },
  };

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <View style={styles.backdrop} />
      <GestureDetector gesture={doubleTap}>
        <View
          role="tablist"
          style={[
            styles.bar,
            { marginBottom: Math.max(insets.bottom, SPACING.md) },
          ]}
        >
          {state.routes.map((route, index) => (
            <BottomBarTab
              key={route.key}
              {...tabs[route.name as keyof TabRoutes]}
              isSelected={index === state.index}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name);
              }}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.md,
      right: SPACING.md,
      bottom: 0,
      pointerEvents: 'box-none',
    },
    // Hides the content that would scroll between the bar and the edge of the screen.
    backdrop: {
      position: 'absolute',
      top: RADIUS.tabBar,
      bottom: 0,
      left: -SPACING.md,
      right: -SPACING.md,
      backgroundColor: colors.background,
    },
    bar: {
      flexDirection: 'row',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.tabBar,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: '0 6px 20px rgba(22, 17, 13, 0.14)',
    },
  });
