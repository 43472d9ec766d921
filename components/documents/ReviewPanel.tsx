import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { DocumentReview } from '@/services/api/generated';
import { formatDate, formatInstantDate } from '@/utils/dates';
import { DocumentViewer } from './DocumentViewer';
import { ReviewActions } from './ReviewActions';

export function ReviewPanel({ document }: { document: DocumentReview }): ReactNode {
  const { student, expiresOn } = document;
  const details = [
    student.indosNo && `INDoS ${student.indosNo}`,
    student.cdcNo && `CDC ${student.cdcNo}`,
    expiresOn && `Valid until ${formatDate(expiresOn)}`,
  ].filter(Boolean);
  return (
    <>
      <View className="gap-0.5 px-4 py-3">
        <Text variant="cardTitle">{student.fullName}</Text>
        <Text>
          {student.dob ? `Born ${formatDate(student.dob)}` : 'No date of birth on record'}
        </Text>
        {details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
      </View>
      <DocumentViewer documentId={document.id} mediaType={document.mediaType} />
      <Footer>
        {document.isExpired && <Notice tone="warning" message="This document has expired." />}
        <ReviewOutcome document={document} />
      </Footer>
    </>
  );
}

function ReviewOutcome({ document }: { document: DocumentReview }): ReactNode {
  if (!document.reviewedAt) {
    return <ReviewActions documentId={document.id} />;
  }
  const reviewDate = formatInstantDate(document.reviewedAt);
  return document.status === 'approved' ? (
    <Notice tone="success" message={`Approved on ${reviewDate}`} />
  ) : (
    <Notice tone="error" message={`Rejected on ${reviewDate}: ${document.rejectReason}`} />
  );
}
