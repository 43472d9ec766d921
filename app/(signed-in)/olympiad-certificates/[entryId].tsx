import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PdfScreen } from '@/components/files/PdfScreen';

export default function OlympiadCertificateScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return (
    <PdfScreen
      overline="Olympiad"
      title="E-certificate"
      file={{
        path: `/olympiad-entries/${encodeURIComponent(entryId)}/certificate`,
        fileName: 'Olympiad certificate.pdf',
      }}
    />
  );
}
