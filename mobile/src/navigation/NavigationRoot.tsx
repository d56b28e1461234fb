import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';

import { SheetProvider } from '../components/SheetProvider';
import { useDevice } from '../context/DeviceContext';
import { useActiveTheme } from '../theme/ThemeScope';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { colors, isDark } = useActiveTheme();
  const { backButton } = useDevice();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  useEffect(
    () =>
      backButton.subscribe(() => {
        const canGoBack = navigationRef.canGoBack();
        if (canGoBack) {
          navigationRef.goBack();
        }
        return canGoBack;
      }),
    [backButton, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
