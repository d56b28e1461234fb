import {
  type LimitSettings,
  updateLimitsSchema,
} from '@sameroll/contracts/limits';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { InlineError } from '../../../components/InlineError';
import { OptionRow } from '../../../components/OptionRow';
import { ThemedText } from '../../../components/ThemedText';
import { useDevice } from '../../../context/DeviceContext';
import { SPACING } from '../../../theme/metrics';
import { useActiveTheme } from '../../../theme/ThemeScope';

type QuietHours = Pick<LimitSettings, 'quietStart' | 'quietEnd'>;

const DEFAULT_QUIET_HOURS = { quietStart: '21:30', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

interface QuietHoursControlProps {
  quietHours: QuietHours;
  onChange: (quietHours: QuietHours) => void;
}

export function QuietHoursControl({
  quietHours,
  onChange,
}: QuietHoursControlProps) {
  const { TimePicker } = useDevice();
  const { colors } = useActiveTheme();
  const [invalidHours, setInvalidHours] = useState<QuietHours | null>(null);
  const { quietStart, quietEnd } = invalidHours ?? quietHours;
  const isOn = quietStart !== null && quietEnd !== null;
  const pickerColors = { textColor: colors.text, accentColor: colors.primary };

  function changeHours(hours: QuietHours) {
    const isValid = updateLimitsSchema.safeParse(hours).success;
    setInvalidHours(isValid ? null : hours);
    if (isValid) {
      onChange(hours);
    }
  }

  return (
    <>
      <OptionRow
        role="switch"
        title="Quiet hours"
        isChecked={isOn}
        onPress={() => changeHours(isOn ? NO_QUIET_HOURS : DEFAULT_QUIET_HOURS)}
      />
      {isOn && (
        <View style={styles.times}>
          <View style={styles.time}>
            <Icon glyph={Moon} color="primary" size={18} />
            <TimePicker
              {...pickerColors}
              label="Quiet hours start"
              value={quietStart}
              onChange={time => changeHours({ quietStart: time, quietEnd })}
            />
          </View>
          <ThemedText color="textSecondary">to</ThemedText>
          <View style={styles.time}>
            <Icon glyph={Sun} color="primary" size={18} />
            <TimePicker
              {...pickerColors}
              label="Quiet hours end"
              value={quietEnd}
              onChange={time => changeHours({ quietStart, quietEnd: time })}
            />
          </View>
          <InlineError
            text={invalidHours && 'Not saved. Choose two different times.'}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingBottom: 10,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
