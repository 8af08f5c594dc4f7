import { registerRootComponent } from 'expo';

import { createRoot } from '@/createRoot';

import { storeSession } from '../storeSession';
import { adapters } from './adapters';
import { tapNotification } from './adapters/notifier';
import { erasePhone } from './adapters/storage';
import { setForeground } from './adapters/system';
import type { PreviewControls } from './controls';
import { updatePreviewState, usePreviewState } from './state';

const controls: PreviewControls = {
  getState: usePreviewState.getState,
  updateState: updatePreviewState,
  tapNotification,
  setForeground,
};

export async function startPhone(): Promise<void> {
  const { pendingSession } = usePreviewState.getState();
  if (pendingSession) {
    await erasePhone();
    await storeSession(adapters, pendingSession);
    updatePreviewState({ pendingSession: null });
  }
  registerRootComponent(createRoot(adapters));
  window.shoalbookPreview = controls;
}
