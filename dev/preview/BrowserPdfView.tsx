import type { ReactNode } from 'react';
import type { PdfViewProps } from '@/services/device/PdfView';

export function BrowserPdfView({ uri }: PdfViewProps): ReactNode {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
