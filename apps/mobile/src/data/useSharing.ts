import { useServices } from '../services/ServicesContext.ts';
import { showToast } from '../ui/toast.ts';

interface SharingActions {
  copyText: (text: string) => void;
  shareText: (text: string) => void;
  openUrl: (url: string) => void;
}

function showError(message: string): void {
  showToast({ message, isError: true });
}

/** Hands text and links to the system, and reports the outcome in a toast. */
export function useSharing(): SharingActions {
  const { sharing } = useServices();

  return {
    copyText: (text) =>
      void sharing.copyText(text).then(
        () => showToast({ message: 'Copied' }),
        () => showError('Couldn’t copy. Try again.'),
      ),
    shareText: (text) =>
      void sharing.shareText(text).catch(() => showError('Couldn’t share. Try again.')),
    openUrl: (url) => void sharing.openUrl(url).catch(() => showError('Couldn’t open the link.')),
  };
}
