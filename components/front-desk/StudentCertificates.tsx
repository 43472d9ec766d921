import { useState, type ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { CertificateSheet } from '@/components/certificates/CertificateSheet';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { CERTIFICATE_STATUS_LABELS } from '@/constants/certificateLabels';
import type { StudentRecord } from '@/services/api/generated';

export function StudentCertificates({ record }: { record: StudentRecord }): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedCertificate = record.certificates.find(
    ({ enrolmentId }) => enrolmentId === selectedId,
  );
  if (record.certificates.length === 0) {
    return <Text variant="bodySmall">No certificates yet.</Text>;
  }
  return (
    <>
      {record.certificates.map((certificate) => (
        <BatchSummaryRow
          key={certificate.enrolmentId}
          batch={certificate}
          onPress={() => setSelectedId(certificate.enrolmentId)}
        >
          <Badge {...CERTIFICATE_STATUS_LABELS[certificate.status]} />
        </BatchSummaryRow>
      ))}
      {selectedCertificate && (
        <CertificateSheet
          certificate={selectedCertificate}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
