import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { useSwapSlot } from '../features/swap/hooks/useSwapSlot';
import { AlbumsScreen } from '../screens/main/AlbumsScreen';
import { CameraScreen } from '../screens/main/CameraScreen';
import { ChatsScreen } from '../screens/main/ChatsScreen';
import { FeedScreen } from '../screens/main/FeedScreen';
import { JournalScreen } from '../screens/main/JournalScreen';
import { WorkoutsScreen } from '../screens/main/WorkoutsScreen';
import { ThemeScope } from '../theme/ThemeScope';
import { BottomBar } from './BottomBar';
import type { TabRoutes } from './routes/rootRoutes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function SwapScreen() {
  return useSwapSlot().swapTab === 'workouts' ? (
    <WorkoutsScreen />
  ) : (
    <AlbumsScreen />
  );
}

function renderBottomBar(props: BottomTabBarProps) {
  return (
    <ThemeScope
      isAlwaysDark={props.state.routes[props.state.index]?.name === 'Camera'}
    >
      <BottomBar {...props} />
    </ThemeScope>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName="Camera"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={renderBottomBar}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Camera" component={CameraScreen} />
      <Tabs.Screen name="Chats" component={ChatsScreen} />
      <Tabs.Screen name="Swap" component={SwapScreen} />
    </Tabs.Navigator>
  );
}
