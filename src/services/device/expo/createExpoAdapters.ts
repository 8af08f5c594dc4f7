import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import type { Adapters } from '../adapters';
import { connectSocket } from '../connectSocket';
import { getApiUrl } from './buildSettings';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { locationProvider } from './location';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { systemServices } from './systemServices';
import { createTokenStore } from './tokenStore';

/** The entry point passes the views in, because services import no components. */
export function createExpoAdapters(views: Pick<Adapters, 'MapView' | 'DatePicker'>): Adapters {
  return {
    apiUrl: getApiUrl(),
    // React Native's XMLHttpRequest streams `{ uri, name, type }` parts from disk.
    httpAdapter: getAdapter('xhr'),
    connectSocket,
    network: createNetworkMonitor(),
    storage: AsyncStorage,
    tokenStore: createTokenStore(AsyncStorage, 'session-token'),
    revocationTokenStore: createTokenStore(AsyncStorage, 'revocation-tokens'),
    location: locationProvider,
    notifier: createNotifier(),
    photoPicker,
    documentPicker,
    files: fileStore,
    system: systemServices,
    ...views,
  };
}
