import type {
  CreateReportInput,
  ReportReason,
  ReportTarget,
} from '@sameroll/contracts/reports';

import type { Database } from '../db/database';
import type { TargetContent } from './reportTargets';

interface NewReport extends CreateReportInput {
  reporterId: string;
  content: TargetContent;
  createdAt: Date;
}

export interface StoredReport {
  id: string;
  reason: ReportReason;
  details: string;
  createdAt: string;
  /** Null after the reporter has deleted their account. */
  reporterUsername: string | null;
  reportedUserId: string;
  reportedUsername: string;
  /** Of all reports about that user, this one included. */
  reportCount: number;
  targetKind: ReportTarget['kind'];
  targetId: string;
  targetText: string;
  mediaKey: string | null;
}

interface Resolution {
  resolution: 'dismissed' | 'content_removed' | 'account_suspended';
  resolvedAt: Date;
}

/** Does nothing when the id is in use. */
export async function insertReport(
  db: Database,
  { target, content, ...report }: NewReport,
): Promise<void> {
  await db('reports')
    .insert({
      id: report.id,
      reporter_id: report.reporterId,
      reported_user_id: content.ownerId,
      target_kind: target.kind,
      target_id: target.id,
      target_text: content.text,
      media_key: db('snaps').where({ id: content.snapId }).select('media_key'),
      reason: report.reason,
      details: report.details,
      created_at: report.createdAt,
    })
    .onConflict()
    .ignore();
}

export async function hasOwnReport(
  db: Database,
  reporterId: string,
  reportId: string,
): Promise<boolean> {
  const rows = await db('reports')
    .where({ id: reportId, reporter_id: reporterId })
    .select('id');
  return rows.length > 0;
}

function queryReports(db: Database) {
  return db('reports')
    .join('profiles as reported', 'reported.id', 'reported_user_id')
    .leftJoin('profiles as reporter', 'reporter.id', 'reporter_id')
    .select({
      id: 'reports.id',
      reason: 'reason',
      details: 'details',
      createdAt: 'reports.created_at',
      reporterUsername: 'reporter.username',
      reportedUserId: 'reported.id',
      reportedUsername: 'reported.username',
      targetKind: 'target_kind',
      targetId: 'target_id',
      targetText: 'target_text',
      mediaKey: 'media_key',
    })
    .select<StoredReport[]>(
      db.raw(
        '(select count(*) from reports other where other.reported_user_id = reported.id) as "reportCount"',
      ),
    );
}

/** Oldest first. */
export function findOpenReports(
  db: Database,
  limit: number,
): Promise<StoredReport[]> {
  return queryReports(db)
    .whereNull('resolution')
    .orderBy(['reports.created_at', 'reports.id'])
    .limit(limit);
}

export async function findReport(
  db: Database,
  reportId: string,
): Promise<StoredReport | undefined> {
  const [report] = await queryReports(db).where('reports.id', reportId);
  return report;
}

/** Closes the open reports whose column holds id. */
export async function resolveReports(
  db: Database,
  column: 'id' | 'target_id' | 'reported_user_id',
  id: string,
  { resolution, resolvedAt }: Resolution,
): Promise<void> {
  await db('reports')
    .where({ [column]: id, resolution: null })
    .update({ resolution, resolved_at: resolvedAt });
}
