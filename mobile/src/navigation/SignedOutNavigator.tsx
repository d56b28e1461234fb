import { useDisplayPreferences } from '../context/DeviceContext';
import { AddressScreen } from '../screens/auth/AddressScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { FirstRunScreen } from '../screens/auth/FirstRunScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import {
  applyMotionPreference,
  RootStack,
  STACK_SCREEN_OPTIONS,
} from './RootStack';

/** newAccount is set between a first sign-in and the creation of the profile. */
export function SignedOutNavigator({
  newAccount,
}: {
  newAccount: { token: string; isParent: boolean } | null;
}) {
  const { isReducedMotion } = useDisplayPreferences();
  return (
    <RootStack.Navigator
      screenOptions={applyMotionPreference(
        STACK_SCREEN_OPTIONS,
        isReducedMotion,
      )}
    >
      {newAccount ? (
        <RootStack.Screen name="FirstRun">
          {() => (
            <FirstRunScreen
              token={newAccount.token}
              isParent={newAccount.isParent}
            />
          )}
        </RootStack.Screen>
      ) : (
        <>
          <RootStack.Screen name="Welcome" component={WelcomeScreen} />
          <RootStack.Screen name="Address" component={AddressScreen} />
          <RootStack.Screen name="Code" component={CodeScreen} />
        </>
      )}
    </RootStack.Navigator>
  );
}
