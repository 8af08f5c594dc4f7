import { useStore } from 'zustand';

import { NEW_DELIVERY } from '@/lib/delivery';
import { getUnsentReportState, type UnsentReport, type UnsentReportState } from '@/lib/report';

import { useAccount } from '../useAccount';
import { useSyncState } from '../useSyncState';

export function useUnsentReports(): readonly UnsentReport[] {
  return useStore(useAccount().reports.collection.store);
}

export function useRefCodes(): readonly string[] {
  return useStore(useAccount().reports.refCodes);
}

/** The code of `reportId`, once the report has been sent in this run of the app. */
export function useSentRefCode(reportId: string): string | undefined {
  return useStore(useAccount().reports.refCodesByReportId, (refCodes) => refCodes[reportId]);
}

export function useUnsentReportState(report: UnsentReport): UnsentReportState {
  return getUnsentReportState(report.delivery ?? NEW_DELIVERY, useSyncState(report) === 'syncing');
}
