import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Feature } from '@sameroll/contracts/limits';
import type { ComponentType } from 'react';

import type { RootRoutes, ScreenProps } from '../routes/rootRoutes';

/** The stack screens of one domain, by route name. */
export type ScreenGroup = {
  [Name in keyof RootRoutes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    /** Whether a teen can open the screen during quiet hours or after the daily limit. */
    isAllowedWhenLocked?: boolean;
    /** The parental toggle that removes the screen. */
    feature?: Feature;
  };
};
