import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement, ReactNode } from 'react';
import { CertificateCard } from '@/components/certificates/CertificateCard';
import { QueryList } from '@/components/query/QueryList';
import { useCertificates } from '@/hooks/certificates/useCertificates';

export function CertificateList({ header }: { header: ReactElement }): ReactNode {
  return (
    <QueryList
      query={useCertificates()}
      header={header}
      getKey={(certificate) => certificate.enrolmentId}
      renderItem={(certificate) => <CertificateCard certificate={certificate} />}
      empty={{
        icon: Award,
        title: 'No certificates yet',
        description: 'Book a course, and follow its certificate here.',
        action: { label: 'Browse courses', onPress: () => router.navigate('/courses') },
      }}
    />
  );
}
