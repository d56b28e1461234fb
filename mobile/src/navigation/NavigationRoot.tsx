import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { SheetProvider } from '../components/SheetProvider';
import { useActiveTheme } from '../theme/ThemeScope';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { colors, isDark } = useActiveTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
