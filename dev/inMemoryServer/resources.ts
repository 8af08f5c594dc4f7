import type { UserProfile } from '@/services/api/generated';

import { createAdminZonesResource } from './adminZones';
import { createAuthResource } from './auth';
import { createCommunityResource } from './community';
import { createEntriesResource } from './entries';
import { createEventsResource } from './events';
import { createMediaResource } from './media';
import { createModerationResource } from './moderation';
import { createProjectsResource } from './projects';
import { createReportsResource } from './reports';
import { createScienceResource } from './science';
import { createSpeciesResource } from './species';
import { createUsersResource } from './users';
import { createZonesResource } from './zones';

/** Each resource has its `routes`, and the state that tests arrange and inspect. */
export function createResources(user: UserProfile) {
  const users = createUsersResource(user);
  const media = createMediaResource();
  const zones = createZonesResource();
  return {
    users,
    media,
    zones,
    adminZones: createAdminZonesResource(zones),
    auth: createAuthResource(users),
    entries: createEntriesResource(users, media),
    community: createCommunityResource(users),
    moderation: createModerationResource(),
    events: createEventsResource(),
    projects: createProjectsResource(),
    reports: createReportsResource(),
    science: createScienceResource(),
    species: createSpeciesResource(),
  };
}
