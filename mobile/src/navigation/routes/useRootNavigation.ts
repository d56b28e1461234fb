import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { RootRoutes, TabRoutes } from './rootRoutes';

type RootNavigation = NavigationProp<RootRoutes>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Closes every screen above the tabs and selects one. */
export function navigateToTab(
  navigation: Pick<RootNavigation, 'navigate'>,
  screen: keyof TabRoutes,
): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}
