import type { ReactNode } from 'react';
import { CertificateBatchList } from '@/components/certificates/CertificateBatchList';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function CertificateBatchesScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Certificates">
      <CertificateBatchList />
    </FlowScreen>
  );
}
