import type { Sharing } from '@/services/device/sharing';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { useDevice } from './useDevice';

function showError(error: unknown): void {
  showToast(getErrorMessage(error));
}

/** The device's sharing actions, with each outcome reported in a toast. They never reject. */
export function useSharing(): Sharing {
  const { sharing } = useDevice();
  return {
    openUrl: (url) => sharing.openUrl(url).catch(showError),
    shareFile: (uri, mimeType) => sharing.shareFile(uri, mimeType).catch(showError),
    shareText: (message) => sharing.shareText(message).catch(showError),
    copyText: (text) => sharing.copyText(text).then(() => showToast('Copied'), showError),
  };
}
