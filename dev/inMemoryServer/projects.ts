import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';

const DEFAULT_PAGE_SIZE = 20;

export interface StoredProject extends Api.ProjectResponse {
  /** Whether the signed-in user is a member. */
  isMember: boolean;
}

export interface ProjectsResource {
  routes: Route[];
  /** Also keeps `fields` as the form of `fieldsVersion`. */
  putProject(project: StoredProject): void;
  listProjects(): StoredProject[];
  /** By ID. */
  records: Map<string, Api.ProjectRecordResponse>;
  members: (Api.ProjectMemberResponse & { projectId: string })[];
}

export function createProjectField(overrides: Partial<Api.ProjectField> = {}): Api.ProjectField {
  return {
    key: 'depth',
    label: 'Depth',
    type: 'number',
    required: false,
    unit: null,
    choices: null,
    ...overrides,
  };
}

/** Returns an open project of the signed-in user, with one required number field. */
export function createStoredProject(overrides: Partial<StoredProject> = {}): StoredProject {
  return {
    id: crypto.randomUUID(),
    orgId: crypto.randomUUID(),
    organisationName: 'Channel Research Trust',
    name: 'Kelp Forest Watch',
    description: '',
    active: true,
    fields: [createProjectField({ required: true, unit: 'm' })],
    fieldsVersion: 1,
    isMember: true,
    ...overrides,
  };
}

export function createStoredRecord(
  project: StoredProject,
  overrides: Partial<Api.ProjectRecordResponse> = {},
): Api.ProjectRecordResponse {
  return {
    id: crypto.randomUUID(),
    projectId: project.id,
    fieldsVersion: project.fieldsVersion,
    values: { depth: 12 },
    lat: 34.01,
    lng: -119.36,
    recordedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createProjectsResource(): ProjectsResource {
  const projects = new Map<string, StoredProject>();
  const forms: (Api.ProjectFormResponse & { projectId: string })[] = [];
  const records: ProjectsResource['records'] = new Map();
  const members: ProjectsResource['members'] = [];

  function putProject(project: StoredProject): void {
    projects.set(project.id, project);
    forms.push({ projectId: project.id, version: project.fieldsVersion, fields: project.fields });
  }

  function getMemberProject(id: string): StoredProject {
    const project = projects.get(id);
    if (!project?.isMember) throw new HttpError(403, 'not_project_member');
    return project;
  }

  function listRecords(projectId: string): Api.ProjectRecordResponse[] {
    return [...records.values()].filter((record) => record.projectId === projectId).reverse();
  }

  function getRecordPage(
    projectId: string,
    query: { cursor?: string; limit?: string },
  ): Api.ProjectRecordPage {
    const projectRecords = listRecords(projectId);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      records: projectRecords.slice(startIndex, endIndex),
      forms: forms.filter((form) => form.projectId === projectId),
      nextCursor: endIndex < projectRecords.length ? String(endIndex) : null,
    };
  }

  function describeProject(id: string): StoredProject & Api.AdminProject {
    const project = projects.get(id);
    if (!project) throw new HttpError(404, 'not_found');
    const memberCount = members.filter(({ projectId }) => projectId === id).length;
    return { ...project, memberCount, recordCount: listRecords(id).length };
  }

  function saveProject(project: StoredProject, body: Api.ProjectUpdate): Api.AdminProject {
    putProject({
      ...project,
      ...body,
      fields: body.fields.map(createProjectField),
      fieldsVersion: project.fieldsVersion + 1,
    });
    return describeProject(project.id);
  }

  function setActive(id: string, active: boolean): Api.AdminProject {
    putProject({ ...describeProject(id), active });
    return describeProject(id);
  }

  const memberRoutes = [
    defineRoute<Api.ListProjectsData, Api.ProjectList>('GET', '/projects', () => ({
      projects: [...projects.values()].filter((project) => project.isMember),
    })),
    defineRoute<Api.CreateProjectRecordData, Api.ProjectRecordResponse>(
      'POST',
      '/projects/{project_id}/records',
      ({ path, body }) => {
        const storedRecord = records.get(body.id);
        if (storedRecord) return storedRecord;
        const project = getMemberProject(path.project_id);
        if (!project.active) throw new HttpError(409, 'project_closed');
        const record = { ...body, projectId: project.id } as Api.ProjectRecordResponse;
        records.set(record.id, record);
        return record;
      },
    ),
    defineRoute<Api.ListProjectRecordsData, Api.ProjectRecordPage>(
      'GET',
      '/projects/{project_id}/records',
      ({ path, query }) => getRecordPage(getMemberProject(path.project_id).id, query),
    ),
  ];

  const adminRoutes = [
    defineRoute<Api.ListAdminProjectsData, Api.AdminProjectList>('GET', '/admin/projects', () => ({
      projects: [...projects.keys()].map(describeProject),
    })),
    defineRoute<Api.CreateProjectData, Api.AdminProject>('POST', '/admin/projects', ({ body }) =>
      saveProject(createStoredProject({ fieldsVersion: 0, isMember: false }), body),
    ),
    defineRoute<Api.GetAdminProjectData, Api.AdminProject>(
      'GET',
      '/admin/projects/{project_id}',
      ({ path }) => describeProject(path.project_id),
    ),
    defineRoute<Api.UpdateProjectData, Api.AdminProject>(
      'PUT',
      '/admin/projects/{project_id}',
      ({ path, body }) => saveProject(describeProject(path.project_id), body),
    ),
    defineRoute<Api.CloseProjectData, Api.AdminProject>(
      'POST',
      '/admin/projects/{project_id}/close',
      ({ path }) => setActive(path.project_id, false),
    ),
    defineRoute<Api.ReopenProjectData, Api.AdminProject>(
      'POST',
      '/admin/projects/{project_id}/reopen',
      ({ path }) => setActive(path.project_id, true),
    ),
    defineRoute<Api.ListProjectMembersData, Api.ProjectMemberList>(
      'GET',
      '/admin/projects/{project_id}/members',
      ({ path }) => ({ members: members.filter(({ projectId }) => projectId === path.project_id) }),
    ),
    defineRoute<Api.AddProjectMemberData, Api.ProjectMemberResponse>(
      'POST',
      '/admin/projects/{project_id}/members',
      ({ path, body }) => {
        const member = { id: crypto.randomUUID(), email: body.email, projectId: path.project_id };
        members.push(member);
        return member;
      },
    ),
    defineRoute<Api.RemoveProjectMemberData, void>(
      'DELETE',
      '/admin/projects/{project_id}/members/{member_id}',
      ({ path }) => {
        const remainingMembers = members.filter(({ id }) => id !== path.member_id);
        members.splice(0, members.length, ...remainingMembers);
      },
    ),
    defineRoute<Api.ListAdminProjectRecordsData, Api.AdminProjectRecordPage>(
      'GET',
      '/admin/projects/{project_id}/records',
      ({ path, query }) => {
        const page = getRecordPage(path.project_id, query);
        const author = { authorName: 'Marisol Vega', authorEmail: 'marisol@example.org' };
        return { ...page, records: page.records.map((record) => ({ ...record, ...author })) };
      },
    ),
    defineRoute<Api.ExportProjectRecordsData, string>(
      'GET',
      '/admin/projects/{project_id}/export',
      ({ path }) => ['Record ID', ...listRecords(path.project_id).map(({ id }) => id)].join('\r\n'),
    ),
  ];

  return {
    routes: [...memberRoutes, ...adminRoutes],
    putProject,
    listProjects: () => [...projects.values()],
    records,
    members,
  };
}
