import type { CreateReportInput } from '@sameroll/contracts/reports';

import { hasOwnReport, insertReport } from '../repository/reports';
import { findVisibleTarget } from '../repository/reportTargets';
import {
  createIdConflictError,
  createNotFoundError,
} from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { assertOtherUser } from './friendships';
import { consumeSharedLimit } from './rateLimits';

export async function createReport(
  { db, clock }: Dependencies,
  reporterId: string,
  input: CreateReportInput,
): Promise<void> {
  if (await hasOwnReport(db, reporterId, input.id)) {
    return;
  }
  const content = await findVisibleTarget(db, reporterId, input.target);
  if (!content) {
    throw createNotFoundError(input.target.kind, input.target.id);
  }
  assertOtherUser(reporterId, content.ownerId);
  await consumeSharedLimit(db, 'reports', reporterId);
  await insertReport(db, {
    ...input,
    reporterId,
    content,
    createdAt: clock.getCurrentTime(),
  });
  if (!(await hasOwnReport(db, reporterId, input.id))) {
    throw createIdConflictError(input.id);
  }
}
