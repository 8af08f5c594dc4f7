import { useServices } from '../useServices';

/** Asks for the permission while the system still allows that, and otherwise opens Settings. */
export function useEnableLocation(): () => void {
  const { adapters, position, toasts } = useServices();
  return () => {
    const canAsk = position.store.getState().permission === 'undetermined';
    const request = canAsk
      ? position.requestForegroundPermission()
      : adapters.system.openSettings();
    request.catch(toasts.showError);
  };
}
