import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '../theme/metrics';
import { useActiveTheme } from '../theme/ThemeScope';
import { IsInSheetContext } from './SheetContext';

export interface ThemedInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input without a frame. */
export function ThemedInput({ label, style, ...props }: ThemedInputProps) {
  const { colors, isDark } = useActiveTheme();
  // A sheet moves above the keyboard only for its own input component, which forwards its ref to a TextInput.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...props}
      style={[
        { color: colors.text, fontSize: TEXT_STYLES.body.fontSize },
        style,
      ]}
    />
  );
}
