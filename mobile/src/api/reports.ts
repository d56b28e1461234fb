import type { CreateReportInput } from '@sameroll/contracts/reports';

import type { HttpClient } from './httpClient';

export async function sendReport(
  http: HttpClient,
  input: CreateReportInput,
): Promise<void> {
  await http.post('/reports', input);
}
