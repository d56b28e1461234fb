import { randomUUID } from 'node:crypto';

import type {
  CreateReportInput,
  ReportTarget,
} from '@sameroll/contracts/reports';

import { requireSuccess, type TestClient } from './testClient';

export function buildReportInput(
  kind: ReportTarget['kind'],
  targetId: string,
): CreateReportInput {
  return {
    id: randomUUID(),
    target: { kind, id: targetId },
    reason: 'harassment',
    details: '',
  };
}

/** Returns the report's id. */
export async function createTestReport(
  reporter: TestClient,
  kind: ReportTarget['kind'],
  targetId: string,
): Promise<string> {
  const input = buildReportInput(kind, targetId);
  await requireSuccess(reporter.post('/reports', input));
  return input.id;
}
