import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { ERROR_TEXT_BY_CODE } from '../../../api/errorText';
import { Icon } from '../../../components/Icon';
import { InlineError } from '../../../components/InlineError';
import { PressableArea } from '../../../components/PressableArea';
import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { discardOperation } from '../../../offline/operations/operationHandlers';
import type { PendingOperation } from '../../../offline/pendingOperation';
import { CONTROL_HEIGHT } from '../../../theme/metrics';

interface PendingStatusProps {
  operation: PendingOperation;
  failureText?: string;
}

/** "Waiting", or for a failed operation its cause and the controls to retry or discard it. */
export function PendingStatus({
  operation,
  failureText = "Couldn't post – tap to retry",
}: PendingStatusProps) {
  const { queue } = useAccount();
  const { showConfirmation } = useSheets();

  if (!operation.errorCode) {
    return (
      <View style={styles.row}>
        <Icon glyph={Clock} color="primary" size={15} />
        <ThemedText variant="caption" color="primary" style={styles.waiting}>
          Waiting
        </ThemedText>
      </View>
    );
  }

  function confirmDiscard() {
    showConfirmation({
      title: 'Discard this?',
      description: "It won't be shared, and you won't be able to get it back.",
      confirmTitle: 'Discard',
      onConfirm: () => discardOperation(queue, operation),
    });
  }

  return (
    <View>
      <View style={styles.row}>
        <PressableArea
          label={failureText}
          onPress={() => queue.retryOperation(operation.id)}
          style={[styles.row, styles.retry]}
        >
          <Icon glyph={RotateCw} color="danger" size={16} />
          <ThemedText variant="label" color="danger" style={styles.failure}>
            {failureText}
          </ThemedText>
        </PressableArea>
        <RoundButton
          icon={Trash2}
          label="Discard"
          variant="plain"
          onPress={confirmDiscard}
        />
      </View>
      <InlineError text={ERROR_TEXT_BY_CODE[operation.errorCode]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  retry: { flexGrow: 1, flexShrink: 1, minHeight: CONTROL_HEIGHT.minimum },
  waiting: { fontWeight: '700' },
  failure: { flexShrink: 1 },
});
