import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export function PdfView({ uri, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
