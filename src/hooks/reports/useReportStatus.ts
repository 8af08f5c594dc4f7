import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReportStatus } from '@/lib/report';
import { fetchReportStatus } from '@/services/api/reports';

import { useServices } from '../useServices';

/** Sends no token. The result is never persisted, and leaves memory with its screen. */
export function useReportStatus(refCode: string): UseQueryResult<ReportStatus> {
  const { publicClient } = useServices();
  return useQuery({
    queryKey: ['reportStatus', refCode],
    queryFn: () => fetchReportStatus(publicClient, refCode),
    gcTime: 0,
  });
}
