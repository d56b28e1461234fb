/** What an operator does from the command line. These functions check no access. */
import { runTransaction } from '../db/transaction';
import { updateStatusByUsername } from '../repository/accounts';
import { findComment } from '../repository/comments';
import { lockChatsOfMessages } from '../repository/messageWrites';
import {
  findOpenReports,
  findReport,
  resolveReports,
  type StoredReport,
} from '../repository/reports';
import { findSnapOfMedia } from '../repository/snaps';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import { publishStatusChanged } from './accounts';
import { eraseComment } from './comments';
import type { Dependencies } from './dependencies';
import { eraseMessage } from './messageLog';
import { deletePost } from './postWrites';
import { revokeSessions } from './sessions';
import { eraseSnap } from './snapDeletion';

export type { StoredReport };

const REPORT_LIST_LIMIT = 100;

async function requireReport(
  { db }: Dependencies,
  reportId: string,
): Promise<StoredReport> {
  const report = await findReport(db, reportId);
  if (!report) {
    throw createNotFoundError('report', reportId);
  }
  return report;
}

export function listOpenReports({ db }: Dependencies): Promise<StoredReport[]> {
  return findOpenReports(db, REPORT_LIST_LIMIT);
}

export async function readReportedPhoto(
  dependencies: Dependencies,
  reportId: string,
): Promise<Buffer> {
  const { mediaKey } = await requireReport(dependencies, reportId);
  if (!mediaKey) {
    throw createNotFoundError('a photo for report', reportId);
  }
  return dependencies.mediaStore.readRendition(mediaKey, 'full');
}

export async function dismissReport(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  await requireReport(dependencies, reportId);
  await resolveReports(dependencies.db, 'id', reportId, {
    resolution: 'dismissed',
    resolvedAt: dependencies.clock.getCurrentTime(),
  });
}

/** Deletes the photo from every post, album and chat. */
export async function removePhoto(
  dependencies: Dependencies,
  ownerId: string,
  mediaKey: string,
): Promise<void> {
  const { db, clock } = dependencies;
  const snap = await findSnapOfMedia(db, mediaKey);
  if (snap?.postId) {
    await deletePost(dependencies, ownerId, snap.postId);
  } else if (snap) {
    await runTransaction(db, async transaction => {
      await eraseSnap(
        transaction,
        { id: snap.id, mediaKey },
        clock.getCurrentTime(),
      );
    });
  }
}

async function removeTarget(
  dependencies: Dependencies,
  { id, targetKind, targetId, reportedUserId }: StoredReport,
): Promise<void> {
  const { db, clock } = dependencies;
  switch (targetKind) {
    case 'user':
      throw new ServiceError(
        'validation_failed',
        `report ${id} is about an account, which can only be suspended`,
      );
    case 'post':
      return deletePost(dependencies, reportedUserId, targetId);
    case 'comment':
      return runTransaction(db, async transaction => {
        const comment = await findComment(transaction, targetId);
        if (comment) {
          await eraseComment(transaction, comment, clock.getCurrentTime());
        }
      });
    case 'message':
      return runTransaction(db, async transaction => {
        await lockChatsOfMessages(transaction, [targetId]);
        await eraseMessage(transaction, targetId, clock.getCurrentTime());
      });
    case 'snap':
      // A snap has no content besides its photo.
      return;
  }
}

/** Deletes the reported content with its photo, and closes every report about it. */
export async function removeReportedContent(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  const report = await requireReport(dependencies, reportId);
  await removeTarget(dependencies, report);
  if (report.mediaKey) {
    await removePhoto(dependencies, report.reportedUserId, report.mediaKey);
  }
  await resolveReports(dependencies.db, 'target_id', report.targetId, {
    resolution: 'content_removed',
    resolvedAt: dependencies.clock.getCurrentTime(),
  });
}

/** A suspension hides the account, signs it out and closes the reports about it. It deletes nothing. */
export function setAccountStatus(
  { db, clock }: Dependencies,
  username: string,
  status: 'active' | 'suspended',
): Promise<void> {
  return runTransaction(db, async transaction => {
    const userId = await updateStatusByUsername(transaction, username, status);
    if (!userId) {
      throw createNotFoundError('user', username);
    }
    if (status === 'suspended') {
      await revokeSessions(transaction, userId, null);
      await resolveReports(transaction, 'reported_user_id', userId, {
        resolution: 'account_suspended',
        resolvedAt: clock.getCurrentTime(),
      });
    }
    await publishStatusChanged(transaction, userId);
  });
}
