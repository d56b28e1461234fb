import {
  getReversalId,
  type OperationHandler,
  type PendingOperation,
} from '../pendingOperation';
import type { PendingOperationQueue } from '../PendingOperationQueue';
import { albumSnapOperation } from './albumSnapOperation';
import { commentOperation } from './commentOperation';
import { messageOperation } from './messageOperation';
import { postOperation } from './postOperation';
import { screenshotOperation } from './screenshotOperation';

/** Its payload is a discarded operation. If the server never stored that, its 404 drops this one. */
export const reversalOperation: OperationHandler<PendingOperation> = {
  kind: 'reversal',
  isUnattended: true,
  async sendOperation(context, { payload }) {
    const handler = OPERATION_HANDLERS.find(
      ({ kind }) => kind === payload.kind,
    );
    await handler?.revertOperation?.(context, payload);
  },
};

export const OPERATION_HANDLERS: OperationHandler[] = [
  albumSnapOperation,
  commentOperation,
  messageOperation,
  postOperation,
  reversalOperation,
  screenshotOperation,
];

/** Removes a failed operation and reverts it, since the server may have stored it and only the responses were lost. */
export async function discardOperation(
  queue: PendingOperationQueue,
  operation: PendingOperation,
): Promise<void> {
  await Promise.all([
    queue.enqueueOperation(reversalOperation, {
      id: getReversalId(operation.id),
      payload: operation,
    }),
    queue.removeOperation(operation.id),
  ]);
}
