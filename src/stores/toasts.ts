import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/lib/errors';
import type { SystemServices } from '@/services/device/system';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>;
  showSuccess(message: string, action?: ToastAction): void;
  showError(error: unknown, messagesByCode?: Record<string, string>): void;
  hideToast(): void;
}

/** Each toast comes with its haptic. */
export function createToasts(system: SystemServices): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    showSuccess: (message, action) => {
      system.playHaptic('success');
      store.setState({ toast: { message, action, isError: false } });
    },
    showError: (error, messagesByCode) => {
      system.playHaptic('warning');
      store.setState({ toast: { message: describeError(error, messagesByCode), isError: true } });
    },
    hideToast: () => store.setState({ toast: null }),
  };
}
