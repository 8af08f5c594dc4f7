import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useShareDownload } from '@/hooks/useShareDownload';
import { getFormFields, splitPhotoAnswers, type RecordAnswers } from '@/lib/project';
import { getExportFileName } from '@/lib/projectDefinition';
import {
  fetchAdminProject,
  fetchAdminRecordPage,
  getProjectExportUrl,
} from '@/services/api/adminProjects';
import type { AdminProjectRecord, AdminProjectRecordPage } from '@/services/api/generated';

import { ADMIN_PROJECTS_KEY } from './useAdminProjects';

export type AdminRecord = Omit<AdminProjectRecord, 'values'> & RecordAnswers;

function listRecords({ pages }: InfiniteData<AdminProjectRecordPage>): AdminRecord[] {
  return pages.flatMap(({ records, forms }) =>
    records.map((record) => ({
      ...record,
      ...splitPhotoAnswers(getFormFields(forms, record.fieldsVersion), record.values),
    })),
  );
}

/** Every member's records, the latest first, each with the form that it was filled in with. */
export function useAdminRecords(
  projectId: string,
  { refetchOnMount = true } = {},
): UseInfiniteQueryResult<AdminRecord[]> {
  const { client } = useAccount();
  return useInfiniteQuery({
    queryKey: [...ADMIN_PROJECTS_KEY, projectId, 'records'],
    queryFn: ({ pageParam }) => fetchAdminRecordPage(client, projectId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listRecords,
    refetchOnMount,
  });
}

export function useExportRecords(projectId: string): UseMutationResult<void, Error, void> {
  const { client } = useAccount();
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: async () => {
      const { name } = await fetchAdminProject(client, projectId);
      await shareDownload(
        { fileName: getExportFileName(name), mimeType: 'text/csv' },
        getProjectExportUrl(client, projectId),
      );
    },
  });
}
