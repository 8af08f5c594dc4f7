import type { PreviewState } from './state';

/** What the panel and Playwright can do to the simulated phone. */
export interface PreviewControls {
  getState(): PreviewState;
  updateState(changes: Partial<PreviewState>): void;
  tapNotification(zoneId: string): void;
  setForeground(isForeground: boolean): void;
}

declare global {
  interface Window {
    shoalbookPreview: PreviewControls;
  }
}
