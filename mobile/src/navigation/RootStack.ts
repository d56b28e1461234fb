import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './routes/rootRoutes';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** Screens draw their own TitleBar. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
