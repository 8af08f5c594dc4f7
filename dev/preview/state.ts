import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { SessionResponse } from '@/services/api/generated';

import type { Fault } from '../standIns/faults';
import { DEFAULT_POSITION } from '../standIns/location';
import type { LocationStandIn, SimulatedPosition } from '../standIns/location';
import type { LoggedNotification, NotifierStandIn } from '../standIns/notifier';
import { PREVIEW_STATE_KEY } from './stateKey';

/** The simulated phone's surroundings. */
export interface PreviewState {
  apiUrl: string;
  isOffline: boolean;
  fault: Fault | null;
  /** `null` means that the receiver gets no fix. */
  position: SimulatedPosition | null;
  locationPermission: LocationStandIn['permission'];
  locationAnswer: LocationStandIn['permissionAnswer'];
  notificationPermission: NotifierStandIn['permission'];
  notificationAnswer: NotifierStandIn['permissionAnswer'];
  isCameraDenied: boolean;
  notifications: LoggedNotification[];
  /** The next launch erases the phone and starts signed in with this session. */
  pendingSession: SessionResponse | null;
}

export const usePreviewState = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      apiUrl: 'http://127.0.0.1:8000',
      isOffline: false,
      fault: null,
      position: DEFAULT_POSITION,
      locationPermission: 'undetermined',
      locationAnswer: 'background',
      notificationPermission: 'undetermined',
      notificationAnswer: 'granted',
      isCameraDenied: false,
      notifications: [],
      pendingSession: null,
    }),
    { name: PREVIEW_STATE_KEY },
  ),
);

// The panel and the framed app are two windows over one localStorage.
window.addEventListener('storage', () => void usePreviewState.persist.rehydrate());

export function updatePreviewState(changes: Partial<PreviewState>): void {
  usePreviewState.setState(changes);
}

/** Calls `listener` now and after every change. */
export function observePreviewState(listener: (state: PreviewState) => void): void {
  listener(usePreviewState.getState());
  usePreviewState.subscribe(listener);
}
