import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../features/profile/hooks/useProfile';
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

const SWAP_TABS = {
  albums: { title: 'Albums', icon: Images },
  workouts: { title: 'Workouts', icon: Footprints },
};

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(buildStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const tabs = { ...FIXED_TABS, Swap: SWAP_TABS[useProfile().swapTab] };

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <View role="tablist" style={styles.bar}>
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
