import { createContext, type ReactNode } from 'react';

import { useDisplayPreferences } from '../context/DeviceContext';
import { useRequiredContext } from '../utils/useRequiredContext';
import { selectTheme, type Theme } from './theme';

const ActiveThemeContext = createContext<Theme | null>(null);

/** Selects the palette for its children from the system settings. */
export function ThemeScope({
  isAlwaysDark = false,
  children,
}: {
  isAlwaysDark?: boolean;
  children: ReactNode;
}) {
  const { isDark, isHighContrast } = useDisplayPreferences();
  return (
    <ActiveThemeContext
      value={selectTheme(isAlwaysDark || isDark, isHighContrast)}
    >
      {children}
    </ActiveThemeContext>
  );
}

export function useActiveTheme(): Theme {
  return useRequiredContext(ActiveThemeContext, 'ActiveThemeContext');
}
