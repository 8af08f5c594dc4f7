import axios from 'axios';
import { randomUUID } from 'node:crypto';

import type { ProfileUpdate, SessionResponse, UserProfile } from '@/services/api/generated';

import { requestSession, TEST_LOGINS } from '../../dev/testLogins';

/** `fresh` is a new account that has finished onboarding and has no data. */
export type Login = 'fresh' | keyof typeof TEST_LOGINS;

const SIGN_IN_ATTEMPT_COUNT = 3;
const demoTokens = new Map<string, string>();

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

/** A parallel worker's request for the same email replaces the code, so a refusal is retried. */
async function requestDemoSession(apiUrl: string, email: string): Promise<SessionResponse> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await requestSession(apiUrl, email);
    } catch (error) {
      if (attempt === SIGN_IN_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Reuses a token until a test revokes it, because requests for codes are rate-limited. */
async function getDemoSession(apiUrl: string, email: string): Promise<SessionResponse> {
  const token = demoTokens.get(email);
  if (token) {
    const response = await fetch(`${apiUrl}/me`, { headers: createAuthHeaders(token) });
    if (response.ok) return { token, user: await response.json() };
  }
  const session = await requestDemoSession(apiUrl, email);
  demoTokens.set(email, session.token);
  return session;
}

export function getSession(apiUrl: string, login: Login): Promise<SessionResponse> {
  return login === 'fresh'
    ? createFreshSession(apiUrl)
    : getDemoSession(apiUrl, TEST_LOGINS[login]);
}
