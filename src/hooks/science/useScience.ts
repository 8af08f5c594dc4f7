import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { format } from 'date-fns';

import { useAccount } from '@/hooks/useAccount';
import { useShareDownload } from '@/hooks/useShareDownload';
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
      const fileName = `shoalbook-darwin-core-${format(new Date(), 'yyyy-MM-dd')}.zip`;
      await shareDownload({ fileName, mimeType: 'application/zip' }, getScienceArchiveUrl(client));
    },
  });
}
