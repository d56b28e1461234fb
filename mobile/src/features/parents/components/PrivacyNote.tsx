import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';

export function PrivacyNote({ text }: { text: string }) {
  return (
    <View style={styles.note}>
      <Icon glyph={Lock} color="textSecondary" size={14} />
      <ThemedText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
