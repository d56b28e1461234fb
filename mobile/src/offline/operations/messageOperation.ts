import type { OperationHandler } from '../pendingOperation';

export const messageOperation: OperationHandler = {
  kind: 'message',
  sendOperation: () =>
    Promise.reject(new Error('message operations are not implemented')),
};
