import type { SystemServices } from '@/services/device/system';

import { createListeners } from './listeners';

export interface SystemStandIn extends SystemServices {
  clipboardText: string | null;
  settingsOpenCount: number;
  locationSettingsOpenCount: number;
  readonly openedUrls: string[];
  readonly haptics: Parameters<SystemServices['playHaptic']>[0][];
  setForeground(isForeground: boolean): void;
}

export function createSystemStandIn(): SystemStandIn {
  const appStateListeners = createListeners<boolean>();

  const system: SystemStandIn = {
    clipboardText: null,
    settingsOpenCount: 0,
    locationSettingsOpenCount: 0,
    openedUrls: [],
    haptics: [],
    createId: () => crypto.randomUUID(),
    subscribeToAppState: appStateListeners.add,
    setForeground: appStateListeners.emit,
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openLocationSettings() {
      system.locationSettingsOpenCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    async copyText(text) {
      system.clipboardText = text;
    },
    playHaptic(kind) {
      system.haptics.push(kind);
    },
  };
  return system;
}
