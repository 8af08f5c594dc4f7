import type { ApiClient } from './client';
import {
  addProjectMember,
  closeProject,
  createProject,
  getAdminProject,
  listAdminProjectRecords,
  listAdminProjects,
  listProjectMembers,
  removeProjectMember,
  reopenProject,
  updateProject,
  type AdminProject,
  type AdminProjectRecordPage,
  type ProjectMemberResponse,
  type ProjectRequest,
  type ProjectUpdate,
} from './generated';

export async function fetchAdminProjects(client: ApiClient): Promise<AdminProject[]> {
  const { data } = await listAdminProjects({ client });
  return data.projects;
}

export async function fetchAdminProject(client: ApiClient, id: string): Promise<AdminProject> {
  const { data } = await getAdminProject({ client, path: { project_id: id } });
  return data;
}

export async function sendNewProject(
  client: ApiClient,
  body: ProjectRequest,
): Promise<AdminProject> {
  const { data } = await createProject({ client, body });
  return data;
}

export async function sendProjectUpdate(
  client: ApiClient,
  id: string,
  body: ProjectUpdate,
): Promise<AdminProject> {
  const { data } = await updateProject({ client, path: { project_id: id }, body });
  return data;
}

export async function setProjectActive(
  client: ApiClient,
  id: string,
  isActive: boolean,
): Promise<AdminProject> {
  const options = { client, path: { project_id: id } };
  const { data } = await (isActive ? reopenProject(options) : closeProject(options));
  return data;
}

export async function fetchProjectMembers(
  client: ApiClient,
  projectId: string,
): Promise<ProjectMemberResponse[]> {
  const { data } = await listProjectMembers({ client, path: { project_id: projectId } });
  return data.members;
}

export async function sendProjectMember(
  client: ApiClient,
  projectId: string,
  email: string,
): Promise<void> {
  await addProjectMember({ client, path: { project_id: projectId }, body: { email } });
}

export async function deleteProjectMember(
  client: ApiClient,
  projectId: string,
  memberId: string,
): Promise<void> {
  await removeProjectMember({ client, path: { project_id: projectId, member_id: memberId } });
}

export async function fetchAdminRecordPage(
  client: ApiClient,
  projectId: string,
  cursor: string | undefined,
): Promise<AdminProjectRecordPage> {
  const { data } = await listAdminProjectRecords({
    client,
    path: { project_id: projectId },
    query: { cursor },
  });
  return data;
}

export function getProjectExportUrl(client: ApiClient, projectId: string): string {
  return `${client.getConfig().baseURL}/admin/projects/${projectId}/export`;
}
