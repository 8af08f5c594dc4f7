import { useServices } from './useServices';

/** Returns a function that copies `text` and shows `successMessage` or the failure in a toast. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { adapters, toasts } = useServices();
  return (text, successMessage) =>
    void adapters.system
      .copyText(text)
      .then(() => toasts.showSuccess(successMessage), toasts.showError);
}
