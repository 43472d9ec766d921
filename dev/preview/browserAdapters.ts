import type { DeviceAdapters } from '@/services/device/adapters';
import type { Network } from '@/services/device/network';
import type { SecureStorage } from '@/services/device/secureStorage';
import type { Sharing } from '@/services/device/sharing';
import { BrowserDateControl } from './BrowserDateControl';
import { browserFileCache } from './browserFileCache';
import { browserFilePicker } from './browserFilePicker';
import { BrowserPdfView } from './BrowserPdfView';
import { browserPush } from './browserPush';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const network: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
  checkNow: () => undefined,
};

const sharing: Sharing = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  shareFile: async (uri) =>
    Object.assign(document.createElement('a'), { href: uri, download: '' }).click(),
  shareText: (message) => navigator.clipboard.writeText(message),
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const browserAdapters: DeviceAdapters = {
  datePicker: { kind: 'inline', Control: BrowserDateControl },
  fileCache: browserFileCache,
  filePicker: browserFilePicker,
  haptics: { play: () => undefined },
  network,
  push: browserPush,
  secureStorage,
  sharing,
  PdfView: BrowserPdfView,
};
