import type { OperationHandler } from '../pendingOperation';

export const commentOperation: OperationHandler = {
  kind: 'comment',
  sendOperation: () =>
    Promise.reject(new Error('comment operations are not implemented')),
};
