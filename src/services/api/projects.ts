import type { ApiClient } from './client';
import {
  createProjectRecord,
  listProjectRecords,
  listProjects,
  type ProjectRecordPage,
  type ProjectRecordRequest,
  type ProjectResponse,
} from './generated';

const PAGE_SIZE = 100;

export async function fetchProjects(client: ApiClient): Promise<ProjectResponse[]> {
  const { data } = await listProjects({ client });
  return data.projects;
}

export async function sendProjectRecord(
  client: ApiClient,
  projectId: string,
  body: ProjectRecordRequest,
): Promise<void> {
  await createProjectRecord({ client, path: { project_id: projectId }, body });
}

export async function fetchOwnRecordPage(
  client: ApiClient,
  projectId: string,
  cursor: string | null,
): Promise<ProjectRecordPage> {
  const { data } = await listProjectRecords({
    client,
    path: { project_id: projectId },
    query: { cursor: cursor ?? undefined, limit: PAGE_SIZE },
  });
  return data;
}
