import type { ReportContent } from '@/lib/report';
import { formatRefCode } from '@/lib/reportCode';

import type { TestPhone } from './createTestPhone';

export function createReportContent(overrides: Partial<ReportContent> = {}): ReportContent {
  return {
    id: crypto.randomUUID(),
    category: 'illegal_gear',
    observedAt: '2026-06-14T06:30:00.000Z',
    lat: 34.0261,
    lng: -119.4083,
    description: 'Loose gillnet',
    photos: [],
    ...overrides,
  };
}

/** Resolves when the outbox has made its attempt. */
export async function queueAndSyncReport(
  { account }: TestPhone,
  content = createReportContent(),
): Promise<void> {
  await account.reports.queueReport(content);
  await account.outbox.syncDueRecords();
}

export async function reachReportLimit(phone: TestPhone): Promise<void> {
  for (let count = 0; count < 5; count += 1) {
    await queueAndSyncReport(phone);
  }
}

/** The code of the server's first report, as the screens show it. */
export function getFormattedCode({ server }: TestPhone): string {
  return formatRefCode(server.reports.listReports()[0]?.refCode ?? '');
}
