import type { ApiClient } from './client';
import {
  getAdminReport,
  listAdminReports,
  updateReportStatus,
  type AdminReport,
  type AdminReportPage,
  type ReportStatus,
} from './generated';

/** A `status` of `null` lists every status. */
export async function fetchAdminReportPage(
  client: ApiClient,
  status: ReportStatus | null,
  cursor: string | null,
): Promise<AdminReportPage> {
  const { data } = await listAdminReports({
    client,
    query: { status: status ?? undefined, cursor: cursor ?? undefined },
  });
  return data;
}

export async function fetchAdminReport(client: ApiClient, id: string): Promise<AdminReport> {
  const { data } = await getAdminReport({ client, path: { report_id: id } });
  return data;
}

export async function saveReportStatus(
  client: ApiClient,
  id: string,
  status: ReportStatus,
): Promise<AdminReport> {
  const { data } = await updateReportStatus({ client, path: { report_id: id }, body: { status } });
  return data;
}
