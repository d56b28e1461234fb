import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { TimePickerProps } from '../../mobile/src/device/system';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** A text field that, like the system picker, reports valid times only. */
export function FakeTimePicker({
  label,
  value,
  onChange,
  textColor,
}: TimePickerProps) {
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    const isValid = TIME_PATTERN.test(text);
    setInvalidText(isValid ? null : text);
    if (isValid) {
      onChange(text);
    }
  }

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={1.5}
      value={invalidText ?? value}
      onChangeText={handleChangeText}
      onBlur={() => setInvalidText(null)}
      style={[styles.input, { color: textColor }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: 76,
    height: 44,
    borderRadius: 10,
    backgroundColor: '#7878801F',
    fontSize: 17,
    textAlign: 'center',
  },
});
