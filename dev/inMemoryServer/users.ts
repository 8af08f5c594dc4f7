import type * as Api from '@/services/api/generated';

import { defineRoute, type Route } from './routes';

export const OPERATOR: Api.OperatorContact = {
  name: 'Channel Coast Alliance',
  email: 'hello@example.org',
};

export interface UsersResource {
  routes: Route[];
  /** Whom the fixed token belongs to: the user who signed in last. */
  current: Api.UserProfile;
  /** An unknown `email` gets an account that has not finished onboarding. */
  switchUser(email: string): void;
}

/** Returns a member who has finished onboarding. */
export function createUser(overrides: Partial<Api.UserProfile> = {}): Api.UserProfile {
  return {
    id: crypto.randomUUID(),
    email: 'robin@example.org',
    displayName: 'Robin Ashby',
    community: null,
    role: 'member',
    orgIds: [],
    organisations: [],
    alertsOn: true,
    units: 'metric',
    scienceSharingEnabled: false,
    scienceSharingAnswered: true,
    termsAccepted: true,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function applyUpdate(user: Api.UserProfile, update: Api.ProfileUpdate): Api.UserProfile {
  return {
    ...user,
    displayName: update.displayName ?? user.displayName,
    community: update.community === undefined ? user.community : update.community || null,
    alertsOn: update.alertsOn ?? user.alertsOn,
    scienceSharingEnabled: update.scienceSharingEnabled ?? user.scienceSharingEnabled,
    scienceSharingAnswered:
      user.scienceSharingAnswered || typeof update.scienceSharingEnabled === 'boolean',
    termsAccepted: update.termsAccepted ?? user.termsAccepted,
  };
}

export function createUsersResource(initialUser: Api.UserProfile): UsersResource {
  const usersByEmail = new Map<string, Api.UserProfile>();

  const users: UsersResource = {
    current: initialUser,
    switchUser(email) {
      usersByEmail.set(users.current.email, users.current);
      users.current =
        usersByEmail.get(email) ??
        createUser({ email, displayName: '', scienceSharingAnswered: false, termsAccepted: false });
    },
    routes: [
      defineRoute<Api.GetProfileData, Api.GetProfileResponse>('GET', '/me', () => users.current),
      defineRoute<Api.UpdateProfileData, Api.UpdateProfileResponse>('PATCH', '/me', ({ body }) => {
        users.current = applyUpdate(users.current, body);
        return users.current;
      }),
      defineRoute<Api.GetOperatorData, Api.GetOperatorResponse>(
        'GET',
        '/operator',
        () => OPERATOR,
        {
          isPublic: true,
        },
      ),
    ],
  };
  return users;
}
