import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { Adapters } from '@/services/device/adapters';
import { createAppServices } from '@/stores/createAppServices';

import { AppProviders } from './AppProviders';

const routes = require.context('./app', true, /\.tsx$/);

/** Each entry point registers the result, with its own adapters. */
export function createRoot(adapters: Adapters): ComponentType {
  const services = createAppServices(adapters);
  return function Root(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
