import type { SessionResponse } from '@/services/api/generated';
import type { Adapters } from '@/services/device/adapters';
import { createAppServices } from '@/stores/createAppServices';

import { createNetworkStandIn } from './standIns/network';

/** Leaves the phone's storage as a sign-in and the permission steps do. Sends no request. */
export async function storeSession(adapters: Adapters, session: SessionResponse): Promise<void> {
  const network = createNetworkStandIn();
  network.setConnected(false);
  const services = createAppServices({ ...adapters, network });
  await services.session.restore();
  await services.session.signIn(session);
  await services.answeredPermissionSteps.update(() => [
    'location',
    'backgroundLocation',
    'notifications',
  ]);
  await services.stop();
}
