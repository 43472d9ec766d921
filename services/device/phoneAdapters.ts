import type { DeviceAdapters } from './adapters';
import { datePicker } from './datePicker';
import { fileCache } from './fileCache';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createPhoneAdapters(apiUrl: string): DeviceAdapters {
  return {
    datePicker,
    fileCache,
    filePicker,
    haptics,
    network: createNetwork(apiUrl),
    push,
    secureStorage,
    sharing,
    PdfView,
  };
}
