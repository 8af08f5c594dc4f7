import axios from 'axios';

import type { SessionResponse } from '@/services/api/generated';

/** The seeded accounts. Each signs in with the code in the development mailbox. */
export const TEST_LOGINS = {
  fisher: 'marisol@example.org',
  guide: 'tomas@example.org',
  admin: 'aiko@example.org',
} as const;

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** Returns the development server's mail to `email`, or to anyone, newest first. */
export async function listMail(apiUrl: string, email?: string): Promise<Mail[]> {
  const { data } = await axios.get<Mail[]>(`${apiUrl}/dev/mailbox`, { params: { email } });
  return data;
}

export async function readLatestCode(apiUrl: string, email: string): Promise<string> {
  const [mail] = await listMail(apiUrl, email);
  const code = mail?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The mailbox has no code for ${email}`);
  return code;
}

/** Signs in to the development server without the app. */
export async function requestSession(apiUrl: string, email: string): Promise<SessionResponse> {
  await axios.post(`${apiUrl}/auth/code`, { email });
  const code = await readLatestCode(apiUrl, email);
  const { data } = await axios.post<SessionResponse>(`${apiUrl}/auth/verify`, { email, code });
  return data;
}
