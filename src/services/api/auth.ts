import type { ApiClient } from './client';
import { refreshToken, requestCode, signOut, verifyCode, type SessionResponse } from './generated';

export async function sendSignInCode(client: ApiClient, email: string): Promise<void> {
  await requestCode({ client, body: { email } });
}

export async function verifySignInCode(
  client: ApiClient,
  email: string,
  code: string,
): Promise<SessionResponse> {
  const { data } = await verifyCode({ client, body: { email, code } });
  return data;
}

export async function renewSession(client: ApiClient): Promise<SessionResponse> {
  const { data } = await refreshToken({ client });
  return data;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await signOut({ client });
}
