import { verifySignInCode } from '@/services/api/auth';

import { FIXED_CODE } from '../../dev/inMemoryServer/auth';
import type { TestPhone } from './createTestPhone';

/** Signs in with an email code and waits for the sync that follows. */
export async function signInWithEmail({ services }: TestPhone, email: string): Promise<void> {
  await services.session.codeRequest.sendCode(email);
  await services.session.signIn(await verifySignInCode(services.publicClient, email, FIXED_CODE));
  await services.session.store.getState().account?.syncEverything();
}

export function listAccountKeys(phone: TestPhone, userId: string): string[] {
  return [...phone.standIns.storage.values.keys()].filter((key) => key.includes(userId));
}

export async function expireSession(phone: TestPhone): Promise<void> {
  phone.server.auth.tokenError = 'invalid_token';
  await phone.account.syncEverything();
}
