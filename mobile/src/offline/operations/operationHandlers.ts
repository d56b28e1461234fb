import type { OperationHandler } from '../pendingOperation';
import { albumSnapOperation } from './albumSnapOperation';
import { commentOperation } from './commentOperation';
import { messageOperation } from './messageOperation';
import { postOperation } from './postOperation';
import { screenshotOperation } from './screenshotOperation';

export const OPERATION_HANDLERS: OperationHandler[] = [
  albumSnapOperation,
  commentOperation,
  messageOperation,
  postOperation,
  screenshotOperation,
];
