import { StyleSheet, View } from 'react-native';

import type { Confirmation } from '../../../components/ConfirmationSheet';
import { PillButton } from '../../../components/PillButton';
import { useSheets } from '../../../components/SheetProvider';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useIsLocked } from '../../limits/hooks/useIsLocked';

interface MessageCardFooterProps {
  text: string;
  /** The button that ends the poll or the game, after a confirmation. */
  endAction: {
    title: string;
    isAvailable: boolean;
    isPending: boolean;
    confirmation: Confirmation;
  };
}

export function MessageCardFooter({ text, endAction }: MessageCardFooterProps) {
  const { showConfirmation } = useSheets();
  const isLocked = useIsLocked();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.footer}>
      <ThemedText
        variant="caption"
        color="textSecondary"
        style={hasLargeText ? styles.fullWidth : styles.text}
      >
        {text}
      </ThemedText>
      {endAction.isAvailable && !isLocked && (
        <PillButton
          title={endAction.title}
          variant="plain"
          isCompact
          isBusy={endAction.isPending}
          onPress={() => showConfirmation(endAction.confirmation)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: 100 },
  fullWidth: { width: '100%' },
  button: { marginVertical: -6, paddingHorizontal: SPACING.xs },
});
