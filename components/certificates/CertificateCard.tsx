import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Certificate } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { CertificateTimeline } from './CertificateTimeline';
import { openCertificatePdf } from './openCertificatePdf';

export function CertificateCard({ certificate }: { certificate: Certificate }): ReactNode {
  const { certNo, courseCode } = certificate;
  return (
    <Card rule={certNo ? 'top' : undefined} className="p-4">
      <BatchSummaryRow batch={certificate} className="border-0 p-0" />
      {certNo !== null && (
        <>
          <ValueRow label="Number" value={certNo} />
          <Validity certificate={certificate} />
          <Button
            label="View PDF"
            accessibilityLabel={`View PDF of ${courseCode} certificate`}
            icon={FileText}
            variant="primary"
            isCompact
            onPress={() => openCertificatePdf(certificate)}
          />
        </>
      )}
      <CertificateTimeline certificate={certificate} />
    </Card>
  );
}

function Validity({ certificate }: { certificate: Certificate }): ReactNode {
  const { expiresOn, validity, renewalCourseId } = certificate;
  if (!expiresOn) {
    return null;
  }
  if (validity === 'valid') {
    return <ValueRow label="Valid until" value={formatDate(expiresOn)} />;
  }
  const isExpired = validity === 'expired';
  return (
    <Notice
      tone={isExpired ? 'error' : 'warning'}
      message={`${isExpired ? 'Expired' : 'Expires'} on ${formatDate(expiresOn)}`}
    >
      <Button
        label="Renew"
        variant="primary"
        isCompact
        onPress={() => router.push(`/courses/${renewalCourseId}`)}
      />
    </Notice>
  );
}
