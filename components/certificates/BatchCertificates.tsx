import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { CERTIFICATE_STATUS_LABELS } from '@/constants/certificateLabels';
import { useBatchCertificates } from '@/hooks/certificates/useCertificates';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { BatchStatusSheet } from './BatchStatusSheet';
import { CertificateSheet } from './CertificateSheet';

export function BatchCertificates({ batchId }: { batchId: string }): ReactNode {
  const query = useBatchCertificates(batchId);
  const [selectedId, setSelectedId] = useState<string>();
  const [isChangingBatch, setIsChangingBatch] = useState(false);
  const selectedCertificate = query.data?.find(({ enrolmentId }) => enrolmentId === selectedId);
  const firstCertificate = query.data?.[0];
  const title = firstCertificate
    ? `${firstCertificate.courseCode}, ${formatDate(firstCertificate.startDate)}`
    : 'Batch';

  return (
    <FlowScreen overline="Certificates" title={title}>
      <QueryList
        query={query}
        getKey={(certificate) => certificate.enrolmentId}
        renderItem={({ enrolmentId, studentName, certNo, status, balance }) => (
          <ListRow
            title={studentName}
            caption={certNo ?? undefined}
            onPress={() => setSelectedId(enrolmentId)}
          >
            <View className="flex-row flex-wrap gap-1">
              <Badge {...CERTIFICATE_STATUS_LABELS[status]} />
              {balance > 0 && <Badge label={`${formatRupees(balance)} due`} tone="error" />}
            </View>
          </ListRow>
        )}
        empty={{
          icon: UsersRound,
          title: 'No students in this batch',
          description: 'Each student appears here once their seat is confirmed.',
        }}
      />
      {firstCertificate && (
        <Footer>
          <Button label="Update whole batch" onPress={() => setIsChangingBatch(true)} />
        </Footer>
      )}
      {selectedCertificate && (
        <CertificateSheet
          certificate={selectedCertificate}
          onClose={() => setSelectedId(undefined)}
        />
      )}
      {isChangingBatch && (
        <BatchStatusSheet batchId={batchId} onClose={() => setIsChangingBatch(false)} />
      )}
    </FlowScreen>
  );
}
