import { createContext, use } from 'react';

import type { Adapters } from '@/services/device/adapters';
import type { AppServices } from '@/stores/createAppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside AppProviders');
  }
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
