import { answeredPermissionStepsSchema, type PermissionStep } from '@/lib/onboarding';
import { createApiClient, type ApiClient } from '@/services/api/client';
import type { Adapters } from '@/services/device/adapters';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValue';

import { createConnectivity, type Connectivity } from './connectivity';
import { createPosition, type Position } from './position';
import { createSpeciesCatalog, type SpeciesCatalog } from './speciesCatalog';
import { createToasts, type Toasts } from './toasts';
import { createZones, type Zones } from './zones';

/** What exists once for the phone, whoever is signed in. */
export interface PhoneServices {
  adapters: Adapters;
  /** Sends no token. */
  publicClient: ApiClient;
  connectivity: Connectivity;
  position: Position;
  toasts: Toasts;
  speciesCatalog: SpeciesCatalog;
  zones: Zones;
  answeredPermissionSteps: StoredValue<PermissionStep[]>;
  loadStoredData(): Promise<void>;
}

export function createPhoneServices(adapters: Adapters): PhoneServices {
  const { apiUrl, httpAdapter, storage } = adapters;
  const connectivity = createConnectivity(adapters);
  const speciesCatalog = createSpeciesCatalog(storage);
  const zones = createZones(storage);
  const answeredPermissionSteps = createStoredValue({
    storage,
    key: 'answeredPermissionSteps',
    schema: answeredPermissionStepsSchema,
    defaultValue: [],
  });
  return {
    adapters,
    publicClient: createApiClient({
      apiUrl,
      httpAdapter,
      onSettled: connectivity.recordRequestOutcome,
    }),
    connectivity,
    position: createPosition(adapters.location, connectivity),
    toasts: createToasts(adapters.system),
    speciesCatalog,
    zones,
    answeredPermissionSteps,
    loadStoredData: async () => {
      await Promise.all([speciesCatalog.load(), zones.load(), answeredPermissionSteps.load()]);
    },
  };
}
