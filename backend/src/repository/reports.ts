import type { CreateReportInput } from '@sameroll/contracts/reports';

import type { Database } from '../db/database';
import type { TargetContent } from './reportTargets';

interface NewReport extends CreateReportInput {
  reporterId: string;
  content: TargetContent;
  createdAt: Date;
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
