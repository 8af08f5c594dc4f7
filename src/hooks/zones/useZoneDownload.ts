import { useStore } from 'zustand';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

interface ZoneDownload {
  isDownloaded: boolean;
  isRefreshing: boolean;
  /** Shows a failure as a toast, and never rejects. */
  refreshZones(): Promise<void>;
}

export function useZoneDownload(): ZoneDownload {
  const { zones, toasts } = useServices();
  const { client } = useAccount();
  const { isDownloaded, isRefreshing } = useStore(zones.store);
  return {
    isDownloaded,
    isRefreshing,
    refreshZones: () => zones.refresh(client).catch(toasts.showError),
  };
}
