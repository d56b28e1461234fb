import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { TimePickerProps } from '../../system';
import { convertDateToTime, convertTimeToDate } from './timeOfDay';

export function TimePicker({
  label,
  value,
  onChange,
  textColor,
  accentColor,
}: TimePickerProps) {
  const pickerOptions = {
    mode: 'time',
    value: convertTimeToDate(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(convertDateToTime(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        accentColor={accentColor}
        accessibilityLabel={label}
      />
    );
  }

  const styles = buildStyles(textColor, accentColor);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: true })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.time}>{value}</Text>
    </Pressable>
  );
}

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
