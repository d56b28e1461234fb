import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { InlineError } from './InlineError';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { ThemedText } from './ThemedText';

export interface LabeledInputProps extends ThemedInputProps {
  hint?: string;
  errorText?: string | null;
  /** Shown beside the field, such as its submit button. */
  trailing?: ReactNode;
}

export function LabeledInput({
  hint,
  errorText,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: LabeledInputProps) {
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label">
        {props.label}
      </ThemedText>
      <View style={styles.inputRow}>
        <ThemedInput
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isFocused && styles.focused,
            Boolean(errorText) && styles.invalid,
            style,
          ]}
        />
        {trailing}
      </View>
      <InlineError text={errorText} />
      {hint && !errorText ? (
        <ThemedText variant="caption" color="textSecondary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT.field,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.field,
      borderWidth: 1.5,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
  });
