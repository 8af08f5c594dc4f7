import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { format } from 'date-fns';

import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useServices';
import type { ScienceSummary } from '@/services/api/generated';
import { fetchScienceSummary, getScienceArchiveUrl } from '@/services/api/science';

const SUMMARY_KEY = ['admin', 'science'];

export function useScienceSummary(): UseQueryResult<ScienceSummary> {
  const { client } = useAccount();
  return useQuery({ queryKey: SUMMARY_KEY, queryFn: () => fetchScienceSummary(client) });
}

export function useExportArchive(): UseMutationResult<void, Error, void> {
  const { client, credentials, queryClient } = useAccount();
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      // Unlike a failed download, this request's error says why: no signal, session or access.
      queryClient.setQueryData(SUMMARY_KEY, await fetchScienceSummary(client));
      const fileName = `shoalbook-darwin-core-${format(new Date(), 'yyyy-MM-dd')}.zip`;
      await files.shareDownload(
        { fileName, mimeType: 'application/zip' },
        getScienceArchiveUrl(client),
        { Authorization: `Bearer ${await credentials.getToken()}` },
      );
    },
  });
}
