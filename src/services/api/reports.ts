import type { ApiClient } from './client';
import { createReport, getReportStatus, type ReportRequest, type ReportStatus } from './generated';

/** Resolves to the reference code. Resending an `id` gives the same code. */
export async function sendReport(client: ApiClient, body: ReportRequest): Promise<string> {
  const { data } = await createReport({ client, body });
  return data.refCode;
}

export async function fetchReportStatus(client: ApiClient, refCode: string): Promise<ReportStatus> {
  const { data } = await getReportStatus({ client, path: { refCode } });
  return data.status;
}
