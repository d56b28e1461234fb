import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { TimePickerProps } from '../../system';
import { convertDateToTime, convertTimeToDate } from './timeOfDay';

/** The wheels report every value that they pass, so the time is passed on when the picker closes. */
function IosTimePicker({
  label,
  value,
  onChange,
  accentColor,
}: TimePickerProps) {
  const [editedValue, setEditedValue] = useState<string | null>(null);

  function handleDismiss() {
    if (editedValue !== null) {
      onChange(editedValue);
    }
    setEditedValue(null);
  }

  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={convertTimeToDate(editedValue ?? value)}
      onValueChange={(_event, date) => setEditedValue(convertDateToTime(date))}
      onDismiss={handleDismiss}
      accentColor={accentColor}
      accessibilityLabel={label}
    />
  );
}

function AndroidTimePicker({
  label,
  value,
  onChange,
  textColor,
  accentColor,
}: TimePickerProps) {
  const styles = buildStyles(textColor, accentColor);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: 'time',
          is24Hour: true,
          value: convertTimeToDate(value),
          onValueChange: (_event, date) => onChange(convertDateToTime(date)),
        })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.time}>{value}</Text>
    </Pressable>
  );
}

export const TimePicker =
  Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;

function buildStyles(textColor: string, accentColor: string) {
  return StyleSheet.create({
    button: {
      minHeight: 44,
      justifyContent: 'center',
      paddingHorizontal: 16,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: accentColor,
    },
    pressed: { opacity: 0.6 },
    time: {
      color: textColor,
      fontSize: 16,
      fontWeight: '700',
      fontVariant: ['tabular-nums'],
    },
  });
}
