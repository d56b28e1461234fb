import { z } from 'zod';

import { idSchema } from './common';
import { createOptionalTextSchema } from './text';

export const REPORT_DETAILS_MAX_LENGTH = 500;

const reportTargetSchema = z.object({
  /** 'snap' is for a photo in an album, which may have no post that the reporter can see. */
  kind: z.enum(['user', 'post', 'comment', 'message', 'snap']),
  id: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportReasonSchema = z.enum([
  'harassment',
  'sexual_content',
  'violence',
  'child_safety',
  'spam',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const createReportSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  reason: reportReasonSchema,
  details: createOptionalTextSchema(REPORT_DETAILS_MAX_LENGTH).default(''),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;
