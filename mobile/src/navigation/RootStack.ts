import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootRoutes } from './routes/rootRoutes';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** Screens draw their own TitleBar. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };

/** Under reduced motion, replaces the transition in options with a fade. */
export function applyMotionPreference(
  options: NativeStackNavigationOptions | undefined,
  isReducedMotion: boolean,
): NativeStackNavigationOptions | undefined {
  return isReducedMotion && options?.animation !== 'none'
    ? { ...options, animation: 'fade' }
    : options;
}
