import type { Adapters } from '@/services/device/adapters';

import { createPhoneServices, type PhoneServices } from './phoneServices';
import { createSession, type Session } from './session';

export interface AppServices extends PhoneServices {
  session: Session;
  /** Stops timers and subscriptions, as the end of the process would. */
  stop(): Promise<void>;
}

/** Reads nothing until `session.restore` is called. */
export function createAppServices(adapters: Adapters): AppServices {
  const phone = createPhoneServices(adapters);
  const session = createSession(phone);
  return {
    ...phone,
    session,
    stop: async () => {
      phone.connectivity.stop();
      await session.stop();
    },
  };
}
