import { useServices } from './useServices';

/** Asks for the permission while the system allows that, and otherwise opens the right setting. */
export function useEnableLocation(): () => void {
  const { adapters, position, toasts } = useServices();

  function enableLocation(): Promise<unknown> {
    const { permission } = position.store.getState();
    if (permission === 'undetermined') return position.requestForegroundPermission();
    if (permission === 'denied') return adapters.system.openSettings();
    return adapters.system.openLocationSettings();
  }

  return () => void enableLocation().catch(toasts.showError);
}
