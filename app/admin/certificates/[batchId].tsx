import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchCertificates } from '@/components/certificates/BatchCertificates';

export default function BatchCertificatesScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  return <BatchCertificates batchId={batchId} />;
}
