import { useMemo } from 'react';

import type { Theme } from './theme';
import { useActiveTheme } from './ThemeScope';

export function useStyles<Styles>(
  buildStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useActiveTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
