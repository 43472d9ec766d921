import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { CertificateSheet } from '@/components/certificates/CertificateSheet';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { CERTIFICATE_STATUS_LABELS, DOCUMENT_STATUS_LABELS } from '@/constants/recordLabels';
import type { StudentRecord } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';

export function StudentDocuments({ record }: { record: StudentRecord }): ReactNode {
  if (record.documentChecklist.length === 0) {
    return <Text variant="bodySmall">No documents are needed yet.</Text>;
  }
  return record.documentChecklist.map(({ type, label, status, documents }) =>
    documents.length === 0 ? (
      <ListRow key={type} title={label}>
        <Badge {...DOCUMENT_STATUS_LABELS[status]} />
      </ListRow>
    ) : (
      documents.map((document) => (
        <ListRow
          key={document.id}
          title={label}
          caption={`Uploaded ${formatInstantDate(document.uploadedAt)}`}
          onPress={() => router.push(`/admin/documents/${document.id}`)}
        >
          <Badge {...DOCUMENT_STATUS_LABELS[document.isExpired ? 'expired' : document.status]} />
        </ListRow>
      ))
    ),
  );
}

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
