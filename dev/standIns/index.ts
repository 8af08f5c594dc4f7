import type { AxiosAdapter } from 'axios';

import type { Adapters } from '@/services/device/adapters';

import { sendWithFault } from './faults';
import { createFileStoreStandIn, type FileStoreStandIn } from './files';
import { createLocationStandIn, type LocationStandIn } from './location';
import { createNetworkStandIn, type NetworkStandIn } from './network';
import { createNotifierStandIn, type NotifierStandIn } from './notifier';
import {
  createDocumentPickerStandIn,
  createPhotoPickerStandIn,
  type DocumentPickerStandIn,
  type PhotoPickerStandIn,
} from './pickers';
import { createSocketStandIn, type SocketStandIn } from './socket';
import {
  createStorageStandIn,
  createTokenStoreStandIn,
  type StorageStandIn,
  type TokenStoreStandIn,
} from './storage';
import { createSystemStandIn, type SystemStandIn } from './system';
import { createDatePickerStandIn, createMapStandIn, type MapStandIn } from './views';

/** One phone's adapters, with the controls that tests need. */
export interface StandIns extends Adapters {
  network: NetworkStandIn;
  storage: StorageStandIn;
  tokenStore: TokenStoreStandIn;
  revocationTokenStore: TokenStoreStandIn;
  location: LocationStandIn;
  notifier: NotifierStandIn;
  photoPicker: PhotoPickerStandIn;
  documentPicker: DocumentPickerStandIn;
  files: FileStoreStandIn;
  system: SystemStandIn;
  socket: SocketStandIn;
  map: MapStandIn;
  datePicker: ReturnType<typeof createDatePickerStandIn>;
}

const rejectRequest: AxiosAdapter = (config) => sendWithFault(rejectRequest, config, 'unreachable');

/** Without an `httpAdapter`, the phone is connected and reaches no server. */
export function createStandIns({
  apiUrl = 'https://api.shoalbook.test',
  httpAdapter: serverAdapter = rejectRequest,
}: Partial<Pick<Adapters, 'apiUrl' | 'httpAdapter'>> = {}): StandIns {
  const network = createNetworkStandIn();
  const httpAdapter = network.wrapHttpAdapter(serverAdapter);
  const socket = createSocketStandIn(network);
  const files = createFileStoreStandIn(httpAdapter);
  const map = createMapStandIn();
  const datePicker = createDatePickerStandIn();

  return {
    apiUrl,
    httpAdapter,
    network,
    socket,
    connectSocket: socket.connect,
    storage: createStorageStandIn(),
    tokenStore: createTokenStoreStandIn(),
    revocationTokenStore: createTokenStoreStandIn(),
    location: createLocationStandIn(),
    notifier: createNotifierStandIn(),
    photoPicker: createPhotoPickerStandIn(files.temporaryFiles),
    documentPicker: createDocumentPickerStandIn(),
    files,
    system: createSystemStandIn(),
    map,
    MapView: map.Component,
    datePicker,
    DatePicker: datePicker.Component,
  };
}
