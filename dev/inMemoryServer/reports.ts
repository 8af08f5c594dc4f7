import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';

const DAILY_REPORT_LIMIT = 5;
const DAY_MS = 86_400_000;

export interface ReportsResource {
  routes: Route[];
  putReport(report: Api.AdminReport): void;
  /** The latest first. */
  listReports(): Api.AdminReport[];
}

export function createStoredReport(overrides: Partial<Api.AdminReport> = {}): Api.AdminReport {
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    refCode: crypto.randomUUID().slice(0, 8).toUpperCase(),
    category: 'pollution',
    observedAt: now,
    lat: 34.243,
    lng: -119.279,
    zoneId: null,
    zoneName: null,
    description: 'Diesel sheen outside the harbour entrance.',
    photoKeys: [],
    status: 'received',
    createdAt: now.slice(0, 10),
    ...overrides,
  };
}

export function createReportsResource(): ReportsResource {
  const reports = new Map<string, Api.AdminReport>();
  const sendTimes: number[] = [];

  function putReport(report: Api.AdminReport): void {
    reports.set(report.id, report);
  }

  function listReports(): Api.AdminReport[] {
    return [...reports.values()].reverse();
  }

  function getReport(id: string): Api.AdminReport {
    const report = reports.get(id);
    if (!report) throw new HttpError(404, 'not_found');
    return report;
  }

  function countSend(): void {
    const limitDelayMs = (sendTimes.at(-DAILY_REPORT_LIMIT) ?? 0) + DAY_MS - Date.now();
    if (limitDelayMs > 0) {
      const headers = { 'retry-after': String(Math.ceil(limitDelayMs / 1000)) };
      throw new HttpError(429, 'report_limit_reached', headers);
    }
    sendTimes.push(Date.now());
  }

  return {
    putReport,
    listReports,
    routes: [
      defineRoute<Api.CreateReportData, Api.ReportReceipt>('POST', '/reports', ({ body }) => {
        if (!reports.has(body.id)) {
          countSend();
          putReport(createStoredReport(body));
        }
        return { refCode: getReport(body.id).refCode };
      }),
      defineRoute<Api.GetReportStatusData, Api.ReportStatusResponse>(
        'GET',
        '/reports/{refCode}',
        ({ path }) => {
          const report = listReports().find(({ refCode }) => refCode === path.refCode);
          if (!report) throw new HttpError(404, 'not_found');
          return { status: report.status };
        },
        { isPublic: true },
      ),
      defineRoute<Api.ListAdminReportsData, Api.AdminReportPage>(
        'GET',
        '/admin/reports',
        ({ query }) => ({
          reports: listReports().filter(({ status }) => !query.status || status === query.status),
          nextCursor: null,
        }),
      ),
      defineRoute<Api.GetAdminReportData, Api.AdminReport>(
        'GET',
        '/admin/reports/{report_id}',
        ({ path }) => getReport(path.report_id),
      ),
      defineRoute<Api.UpdateReportStatusData, Api.AdminReport>(
        'PATCH',
        '/admin/reports/{report_id}',
        ({ path, body }) => {
          putReport({ ...getReport(path.report_id), status: body.status });
          return getReport(path.report_id);
        },
      ),
    ],
  };
}
