import type { Adapters } from '@/services/device/adapters';

import { usePreviewState } from '../state';
import { files } from './files';
import { location } from './location';
import { connectSocket, httpAdapter, network } from './network';
import { notifier } from './notifier';
import { documentPicker, photoPicker } from './pickers';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewMapView } from './PreviewMapView';
import { createTokenStore, storage } from './storage';
import { system } from './system';

export const adapters: Adapters = {
  apiUrl: usePreviewState.getState().apiUrl,
  httpAdapter,
  connectSocket,
  network,
  storage,
  tokenStore: createTokenStore('token'),
  revocationTokenStore: createTokenStore('revocationTokens'),
  location,
  notifier,
  photoPicker,
  documentPicker,
  files,
  system,
  MapView: PreviewMapView,
  DatePicker: PreviewDatePicker,
};
