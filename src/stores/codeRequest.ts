import type { StoreApi } from 'zustand/vanilla';

import { codeRequestSchema, type CodeRequest } from '@/lib/signIn';
import { sendSignInCode } from '@/services/api/auth';
import { createStoredValue } from '@/services/storage/storedValue';

import type { PhoneServices } from './phoneServices';

/** The code that is on its way. It is stored, because fetching it means leaving the app. */
export interface CodeRequestStore {
  store: StoreApi<CodeRequest | null>;
  load(): Promise<void>;
  sendCode(email: string): Promise<void>;
  clear(): Promise<void>;
}

export function createCodeRequestStore({
  adapters,
  publicClient,
}: PhoneServices): CodeRequestStore {
  const request = createStoredValue({
    storage: adapters.storage,
    key: 'codeRequest',
    schema: codeRequestSchema.nullable(),
    defaultValue: null,
  });
  return {
    store: request.store,
    // An unreadable request costs a new code; it must not keep the app from opening.
    load: () => request.load().catch(() => undefined),
    sendCode: async (email) => {
      await sendSignInCode(publicClient, email);
      await request.update(() => ({ email, sentAt: Date.now() }));
    },
    clear: () => request.update(() => null),
  };
}
