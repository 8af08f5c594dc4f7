import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { convertToProjectField, type ProjectDefinition } from '@/lib/projectDefinition';
import {
  fetchAdminProject,
  fetchAdminProjects,
  sendNewProject,
  sendProjectUpdate,
  setProjectActive,
} from '@/services/api/adminProjects';
import type { AdminProject } from '@/services/api/generated';

export const ADMIN_PROJECTS_KEY = ['admin', 'projects'];

export function useAdminProjects(): UseQueryResult<AdminProject[]> {
  const { client } = useAccount();
  return useQuery({ queryKey: ADMIN_PROJECTS_KEY, queryFn: () => fetchAdminProjects(client) });
}

export function useAdminProject(id: string): UseQueryResult<AdminProject> {
  const { client } = useAccount();
  return useQuery({
    queryKey: [...ADMIN_PROJECTS_KEY, id],
    queryFn: () => fetchAdminProject(client, id),
  });
}

/** Never cached: an edit replaces all fields, so a stale copy would undo another admin's change. */
export function useEditableProject(id: string): UseQueryResult<AdminProject> {
  const { client } = useAccount();
  return useQuery({
    queryKey: ['admin', 'editableProject', id],
    queryFn: () => fetchAdminProject(client, id),
    gcTime: 0,
  });
}

/** The admin may be a member too, so a change also refreshes their own projects. */
export function useRefreshAdminProjects(): () => Promise<void> {
  const { projects, queryClient } = useAccount();
  return () => {
    void projects.refreshTask.requestRun();
    return queryClient.invalidateQueries({ queryKey: ADMIN_PROJECTS_KEY });
  };
}

function useProjectMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<AdminProject>,
): UseMutationResult<AdminProject, Error, Variables> {
  const { queryClient } = useAccount();
  const refreshAdminProjects = useRefreshAdminProjects();
  return useMutation({
    mutationFn,
    onSuccess: (project) => {
      queryClient.setQueryData([...ADMIN_PROJECTS_KEY, project.id], project);
      void refreshAdminProjects();
    },
  });
}

/** Creates a project when `id` is `undefined`. */
export function useSaveProject(
  id: string | undefined,
): UseMutationResult<AdminProject, Error, ProjectDefinition> {
  const { client } = useAccount();
  return useProjectMutation(({ orgId, name, description, fields }: ProjectDefinition) => {
    const body = { name, description, fields: fields.map(convertToProjectField) };
    return id === undefined
      ? sendNewProject(client, { ...body, orgId })
      : sendProjectUpdate(client, id, body);
  });
}

export function useSetProjectActive(id: string): UseMutationResult<AdminProject, Error, boolean> {
  const { client } = useAccount();
  return useProjectMutation((isActive: boolean) => setProjectActive(client, id, isActive));
}
