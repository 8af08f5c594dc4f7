import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import {
  deleteProjectMember,
  fetchProjectMembers,
  sendProjectMember,
} from '@/services/api/adminProjects';
import type { ProjectMemberResponse } from '@/services/api/generated';

import { ADMIN_PROJECTS_KEY, useRefreshAdminProjects } from './useAdminProjects';

export function useProjectMembers(projectId: string): UseQueryResult<ProjectMemberResponse[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: [...ADMIN_PROJECTS_KEY, projectId, 'members'],
    queryFn: () => fetchProjectMembers(client, projectId),
  });
}

export function useAddProjectMember(projectId: string): UseMutationResult<void, Error, string> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: (email: string) => sendProjectMember(client, projectId, email),
    onSuccess: useRefreshAdminProjects(),
  });
}

export function useRemoveProjectMember(projectId: string): UseMutationResult<void, Error, string> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: (memberId: string) => deleteProjectMember(client, projectId, memberId),
    onSuccess: useRefreshAdminProjects(),
  });
}
