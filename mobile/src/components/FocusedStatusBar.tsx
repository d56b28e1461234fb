import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { useActiveTheme } from '../theme/ThemeScope';

/** Matches the status bar to the enclosing theme while its screen has the focus. */
export function FocusedStatusBar() {
  const { isDark } = useActiveTheme();
  return useIsFocused() ? (
    <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
