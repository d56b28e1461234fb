import type { OperationHandler } from '../pendingOperation';
import { albumSnapOperation } from './albumSnapOperation';
import { commentOperation } from './commentOperation';
import { messageOperation } from './messageOperation';
import { postOperation } from './postOperation';

export const OPERATION_HANDLERS: OperationHandler[] = [
  albumSnapOperation,
  commentOperation,
  messageOperation,
  postOperation,
];
