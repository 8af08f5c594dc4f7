import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useShareDownload } from '@/hooks/useShareDownload';
import { formatExportFileName } from '@/lib/formatting';
import type { ScienceSummary } from '@/services/api/generated';
import { fetchScienceSummary, getScienceArchiveUrl } from '@/services/api/science';

const SUMMARY_KEY = ['admin', 'science'];

export function useScienceSummary(): UseQueryResult<ScienceSummary> {
  const { client } = useAccount();
  return useQuery({ queryKey: SUMMARY_KEY, queryFn: () => fetchScienceSummary(client) });
}

export function useExportArchive(): UseMutationResult<void, Error, void> {
  const { client, queryClient } = useAccount();
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: async () => {
      queryClient.setQueryData(SUMMARY_KEY, await fetchScienceSummary(client));
      const fileName = formatExportFileName('darwin-core', 'zip', new Date());
      await shareDownload({ fileName, mimeType: 'application/zip' }, getScienceArchiveUrl(client));
    },
  });
}
