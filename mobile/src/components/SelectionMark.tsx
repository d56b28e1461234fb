import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { Icon } from './Icon';

export type SelectionRole = 'radio' | 'checkbox' | 'switch';

/** Draws the state of the enclosing control, which handles the press. */
export function SelectionMark({
  role,
  isChecked,
}: {
  role: SelectionRole;
  isChecked: boolean;
}) {
  const styles = useStyles(buildStyles);
  if (role === 'switch') {
    return (
      <View style={[styles.mark, styles.track, isChecked && styles.checked]}>
        <View style={[styles.thumb, isChecked && styles.checkedThumb]}>
          {isChecked && <Icon glyph={Check} color="primary" size={15} />}
        </View>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.mark,
        role === 'checkbox' && styles.square,
        isChecked && styles.checked,
      ]}
    >
      {isChecked && <Icon glyph={Check} color="onPrimary" size={15} />}
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: colors.textSecondary,
    },
    square: { borderRadius: 8 },
    track: {
      width: 52,
      height: 32,
      paddingHorizontal: 2,
      backgroundColor: colors.surfaceVariant,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: 24,
      height: 24,
      alignSelf: 'flex-start',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.textSecondary,
    },
    checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
  });
