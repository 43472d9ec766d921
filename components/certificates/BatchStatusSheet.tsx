import { useState, type ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAdvanceBatchCertificates } from '@/hooks/certificates/useCertificates';
import type { CertificateBatchChange, CertificateStatus } from '@/services/api/generated';
import { formatCount } from '@/utils/text';
import { StatusChoices } from './StatusChoices';

const FORWARD_STATUSES: CertificateStatus[] = ['in_preparation', 'issued', 'collected'];

interface BatchStatusSheetProps {
  batchId: string;
  onClose: () => void;
}

export function BatchStatusSheet({ batchId, onClose }: BatchStatusSheetProps): ReactNode {
  const [status, setStatus] = useState<CertificateStatus>('in_preparation');
  const change = useAdvanceBatchCertificates(batchId);
  return (
    <Sheet title="Whole batch" onClose={onClose}>
      {change.data ? (
        <>
          <ChangeReport {...change.data} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <Text variant="bodySmall">
            Anyone already at this step or past it is skipped. Issuing generates a completion
            certificate for each student who has paid in full.
          </Text>
          <StatusChoices statuses={FORWARD_STATUSES} value={status} onChange={setStatus} />
          <OnlineButton
            label="Apply to all"
            busyLabel="Updating"
            isBusy={change.isPending}
            error={change.error}
            onPress={() => change.mutate(status)}
          />
        </>
      )}
    </Sheet>
  );
}

function ChangeReport({ changedCount, skipped }: CertificateBatchChange): ReactNode {
  return (
    <>
      <Notice
        tone={changedCount > 0 ? 'success' : 'warning'}
        message={`${formatCount(changedCount, 'certificate')} updated`}
      />
      {skipped.length > 0 && (
        <Section title={`${skipped.length} skipped`}>
          {skipped.map(({ enrolmentId, studentName, reason }) => (
            <ListRow key={enrolmentId} title={studentName} caption={reason} />
          ))}
        </Section>
      )}
    </>
  );
}
