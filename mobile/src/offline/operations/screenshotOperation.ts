import { reportScreenshot } from '../../api/instants';
import type { OperationHandler } from '../pendingOperation';

/** The operation has the id of its Instant, so several screenshots queue one report. */
export const screenshotOperation: OperationHandler<null> = {
  kind: 'screenshot',
  isUnattended: true,
  sendOperation: ({ http }, { id }) => reportScreenshot(http, id),
};
