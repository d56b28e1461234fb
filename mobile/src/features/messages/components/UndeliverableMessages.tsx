import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import type { PendingMessage } from '../lib/threadRows';
import { PendingMessageRow } from './PendingMessageRow';

/** Queued messages whose chat has gone, so that no thread can show them. */
export function UndeliverableMessages({
  operations,
}: {
  operations: PendingMessage[];
}) {
  return (
    <SurfaceCard>
      <ThemedText role="heading" variant="label">
        Not sent, because the chat is gone
      </ThemedText>
      {operations.map(operation => (
        <PendingMessageRow key={operation.id} operation={operation} />
      ))}
    </SurfaceCard>
  );
}
