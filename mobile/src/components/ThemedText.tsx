import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES } from '../theme/metrics';
import type { Palette } from '../theme/palettes';
import { useActiveTheme } from '../theme/ThemeScope';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Palette;
  align?: 'left' | 'center' | 'right';
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: ThemedTextProps) {
  const { colors } = useActiveTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
