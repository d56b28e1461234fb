import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useHasLargeText } from '../theme/useHasLargeText';
import { useStyles } from '../theme/useStyles';
import { InlineError } from './InlineError';
import { RoundButton } from './RoundButton';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';

const INPUT_MAX_HEIGHT = 112;
const PLACEHOLDER_MAX_LENGTH = 19;

interface ComposerBarProps extends ThemedInputProps {
  sendLabel: string;
  canSend: boolean;
  errorText: string | null;
  /** Buttons before the field. They are hidden while the field has text. */
  leading?: ReactNode;
  onSend: () => unknown;
}

/** A text field that grows with its text, and its send button, for the footer of a ScreenFrame. */
export function ComposerBar({
  sendLabel,
  canSend,
  errorText,
  leading,
  onSend,
  ...inputProps
}: ComposerBarProps) {
  const styles = useStyles(buildStyles);
  const wouldLabelWrap =
    useHasLargeText() || inputProps.label.length > PLACEHOLDER_MAX_LENGTH;
  return (
    <>
      <InlineError text={errorText} />
      <View style={styles.row}>
        {leading ? (
          <View
            style={[styles.row, Boolean(inputProps.value) && styles.hidden]}
          >
            {leading}
          </View>
        ) : null}
        <ThemedInput
          multiline
          placeholder={wouldLabelWrap ? 'Aa' : inputProps.label}
          {...inputProps}
          style={styles.input}
        />
        <RoundButton
          icon={ArrowUp}
          label={sendLabel}
          variant="primary"
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    hidden: { display: 'none' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT.minimum,
      maxHeight: INPUT_MAX_HEIGHT,
      paddingHorizontal: 14,
      paddingVertical: 11,
      borderRadius: CONTROL_HEIGHT.minimum / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
