import axios from 'axios';
import { randomUUID } from 'node:crypto';

import type { ProfileUpdate, SessionResponse, UserProfile } from '@/services/api/generated';

import { requestSession, TEST_LOGINS } from '../../dev/testLogins';

/** `fresh` is a new account that has finished onboarding and has no data. */
export type Login = 'fresh' | keyof typeof TEST_LOGINS;

export function createEmail(): string {
  return `user-${randomUUID()}@example.org`;
}

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

async function createFreshSession(apiUrl: string): Promise<SessionResponse> {
  const { token } = await requestSession(apiUrl, createEmail());
  const profile: ProfileUpdate = {
    displayName: 'Robin Ashby',
    termsAccepted: true,
    scienceSharingEnabled: false,
  };
  const { data: user } = await axios.patch<UserProfile>(`${apiUrl}/me`, profile, {
    headers: createAuthHeaders(token),
  });
  return { token, user };
}

/** Runs once, before the workers: parallel requests for one email replace each other's code. */
export async function signInTestLogins(apiUrl: string): Promise<void> {
  for (const [login, email] of Object.entries(TEST_LOGINS)) {
    process.env[`E2E_TOKEN_${login}`] = (await requestSession(apiUrl, email)).token;
  }
}

/** All tests share this session, so a test that signs out needs a `fresh` user. */
async function getSharedSession(apiUrl: string, login: Login): Promise<SessionResponse> {
  const token = String(process.env[`E2E_TOKEN_${login}`]);
  const { data: user } = await axios.get<UserProfile>(`${apiUrl}/me`, {
    headers: createAuthHeaders(token),
  });
  return { token, user };
}

export function getSession(apiUrl: string, login: Login): Promise<SessionResponse> {
  return login === 'fresh' ? createFreshSession(apiUrl) : getSharedSession(apiUrl, login);
}
