import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { REPORT_STATUS_LABELS, type ReportStatus } from '@/lib/report';
import {
  fetchAdminReport,
  fetchAdminReportPage,
  saveReportStatus,
} from '@/services/api/adminReports';
import type { AdminReport } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

const QUEUE_KEY = ['admin', 'reportQueue'];
const REPORT_KEY = ['admin', 'report'];

/** A `status` of `null` lists every status. */
export function useReportQueue(status: ReportStatus | null): UseInfiniteQueryResult<AdminReport[]> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...QUEUE_KEY, status],
    queryFn: ({ pageParam }) => fetchAdminReportPage(client, status, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.reports),
  });
}

export function useAdminReport(id: string): UseQueryResult<AdminReport> {
  const { client } = useAccount();
  return useQuery({ queryKey: [...REPORT_KEY, id], queryFn: () => fetchAdminReport(client, id) });
}

export function useChangeReportStatus(
  id: string,
): UseMutationResult<AdminReport, Error, ReportStatus> {
  const { client, queryClient } = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationFn: (status) => saveReportStatus(client, id, status),
    onSuccess: async (report) => {
      // A fetch that started before the change would bring the old status back.
      await queryClient.cancelQueries({ queryKey: [...REPORT_KEY, id] });
      queryClient.setQueryData([...REPORT_KEY, id], report);
      void queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
      toasts.showSuccess(`Marked as ${REPORT_STATUS_LABELS[report.status].toLowerCase()}`);
    },
  });
}
