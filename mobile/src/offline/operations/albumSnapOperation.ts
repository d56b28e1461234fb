import type { OperationHandler } from '../pendingOperation';

export const albumSnapOperation: OperationHandler = {
  kind: 'albumSnap',
  sendOperation: () =>
    Promise.reject(new Error('albumSnap operations are not implemented')),
};
