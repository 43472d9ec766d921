import type { ComponentType } from 'react';
import type { DatePicker } from './datePicker';
import type { FileCache } from './fileCache';
import type { FilePicker } from './filePicker';
import type { Haptics } from './haptics';
import type { Network } from './network';
import type { PdfViewProps } from './PdfView';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** What the app needs from the device. Each entry point passes its own implementations. */
export interface DeviceAdapters {
  datePicker: DatePicker;
  fileCache: FileCache;
  filePicker: FilePicker;
  haptics: Haptics;
  network: Network;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
  PdfView: ComponentType<PdfViewProps>;
}
