import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/metrics';
import { PendingStatus } from '../../queue/components/PendingStatus';
import type { PendingMessage } from '../lib/threadRows';
import { MESSAGE_MAX_WIDTH } from './SentMessage';
import { SnapPrint } from './SnapPrint';
import { TextBubble } from './TextBubble';

export function PendingMessageRow({
  operation,
}: {
  operation: PendingMessage;
}) {
  const { input, snap } = operation.payload;
  const photo = snap ?? operation.photo;
  return (
    <View style={styles.message}>
      <View
        accessible
        aria-label={
          input.kind === 'text' ? `You: ${input.body.text}` : 'Your snap'
        }
        style={styles.content}
      >
        {input.kind === 'text' && <TextBubble text={input.body.text} isOwn />}
        {photo && <SnapPrint photo={photo} />}
      </View>
      <PendingStatus
        operation={operation}
        failureText="Couldn't send – tap to retry"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: SPACING.xs },
  content: { maxWidth: MESSAGE_MAX_WIDTH },
});
