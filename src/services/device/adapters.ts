import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { DocumentPicker, FileStore, PhotoPicker } from './files';
import type { LocationProvider } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkMonitor, SocketConnector } from './network';
import type { Notifier } from './notifier';
import type { KeyValueStorage, TokenStore } from './storage';
import type { DatePickerProps, SystemServices } from './system';

/** Everything that an entry point hands to the app. */
export interface Adapters {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  connectSocket: SocketConnector;
  network: NetworkMonitor;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Holds the tokens of signed-out accounts until the server has revoked them. */
  revocationTokenStore: TokenStore;
  location: LocationProvider;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  files: FileStore;
  system: SystemServices;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
