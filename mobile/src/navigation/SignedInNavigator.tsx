import type { ComponentType } from 'react';

import { RootStack, STACK_SCREEN_OPTIONS } from './RootStack';
import type { RootRoutes } from './routes/rootRoutes';
import { albumScreens } from './screenGroups/albumScreens';
import { captureScreens } from './screenGroups/captureScreens';
import { chatScreens } from './screenGroups/chatScreens';
import { friendScreens } from './screenGroups/friendScreens';
import { instantScreens } from './screenGroups/instantScreens';
import { notificationScreens } from './screenGroups/notificationScreens';
import { parentScreens } from './screenGroups/parentScreens';
import { postScreens } from './screenGroups/postScreens';
import { settingsScreens } from './screenGroups/settingsScreens';
import { workoutScreens } from './screenGroups/workoutScreens';
import { TabNavigator } from './TabNavigator';

const SCREENS = {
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

export function SignedInNavigator() {
  return (
    <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(SCREENS).map(([name, { component, options }]) => (
        <RootStack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </RootStack.Navigator>
  );
}
