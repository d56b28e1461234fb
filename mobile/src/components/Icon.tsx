import type { LucideIcon } from 'lucide-react-native';

import type { Palette } from '../theme/palettes';
import { useActiveTheme } from '../theme/ThemeScope';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: keyof Palette;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  color = 'text',
  size = 20,
  isFilled = false,
}: IconProps) {
  const { colors } = useActiveTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={2.1}
    />
  );
}
