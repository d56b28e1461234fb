import { isFeatureDisabled } from '@sameroll/contracts/limits';
import { type ComponentType, type ReactNode, useContext } from 'react';

import { useDisplayPreferences } from '../context/DeviceContext';
import { LockGuard } from '../features/limits/components/LockGuard';
import { useIsLocked } from '../features/limits/hooks/useIsLocked';
import { DisabledFeaturesContext } from '../features/limits/lib/LimitsContext';
import { useStartsInParentMode } from '../features/parents/hooks/useStartsInParentMode';
import {
  applyMotionPreference,
  RootStack,
  STACK_SCREEN_OPTIONS,
} from './RootStack';
import type { RootRoutes } from './routes/rootRoutes';
import { albumScreens } from './screenGroups/albumScreens';
import { captureScreens } from './screenGroups/captureScreens';
import { chatScreens } from './screenGroups/chatScreens';
import { friendScreens } from './screenGroups/friendScreens';
import { instantScreens } from './screenGroups/instantScreens';
import { notificationScreens } from './screenGroups/notificationScreens';
import { parentScreens } from './screenGroups/parentScreens';
import { postScreens } from './screenGroups/postScreens';
import type { ScreenGroup } from './screenGroups/screenGroup';
import { settingsScreens } from './screenGroups/settingsScreens';
import { workoutScreens } from './screenGroups/workoutScreens';
import { TabNavigator } from './TabNavigator';

const SCREENS: ScreenGroup = {
  Tabs: { component: TabNavigator },
  ...albumScreens,
  ...captureScreens,
  ...chatScreens,
  ...friendScreens,
  ...instantScreens,
  ...notificationScreens,
  ...parentScreens,
  ...postScreens,
  ...settingsScreens,
  ...workoutScreens,
};

function renderLockGuard({ children }: { children: ReactNode }) {
  return <LockGuard>{children}</LockGuard>;
}

/** Applies each screen's declaration: a disabled feature removes it, and a lock covers it. */
export function SignedInNavigator() {
  const startsInParentMode = useStartsInParentMode();
  const isLocked = useIsLocked();
  const { isReducedMotion } = useDisplayPreferences();
  const disabled = useContext(DisabledFeaturesContext);
  const enabledScreens = Object.entries(SCREENS).filter(
    ([, { feature }]) => !feature || !isFeatureDisabled(disabled, feature),
  );

  return (
    <RootStack.Navigator
      initialRouteName={startsInParentMode ? 'ParentHome' : 'Tabs'}
      screenOptions={STACK_SCREEN_OPTIONS}
    >
      {enabledScreens.map(
        ([name, { component, options, isAllowedWhenLocked }]) => (
          <RootStack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={component as ComponentType}
            layout={isAllowedWhenLocked ? undefined : renderLockGuard}
            options={applyMotionPreference(
              isLocked && !isAllowedWhenLocked
                ? { ...options, gestureEnabled: false }
                : options,
              isReducedMotion,
            )}
          />
        ),
      )}
    </RootStack.Navigator>
  );
}
