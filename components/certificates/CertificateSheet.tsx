import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OnlineButton } from '@/components/form/OnlineButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { CERTIFICATE_STATUSES } from '@/constants/certificateLabels';
import { useChangeCertificateStatus } from '@/hooks/certificates/useCertificates';
import type { Certificate } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { AttachmentForm } from './AttachmentForm';
import { openCertificatePdf } from './openCertificatePdf';
import { StatusChoices } from './StatusChoices';

interface CertificateSheetProps {
  certificate: Certificate;
  onClose: () => void;
}

export function CertificateSheet({ certificate, onClose }: CertificateSheetProps): ReactNode {
  const [isAttaching, setIsAttaching] = useState(false);

  function openPdf(): void {
    onClose();
    openCertificatePdf(certificate);
  }

  return (
    <Sheet title={certificate.studentName} onClose={onClose}>
      {isAttaching ? (
        <AttachmentForm enrolmentId={certificate.enrolmentId} onAttached={onClose} />
      ) : (
        <>
          <StatusForm certificate={certificate} onClose={onClose} />
          <View className="gap-1">
            <Button
              label="Attach official PDF"
              icon={Paperclip}
              variant="secondary"
              isCompact
              onPress={() => setIsAttaching(true)}
            />
            {certificate.pdfPath !== null && (
              <Button label="View PDF" variant="plain" isCompact onPress={openPdf} />
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

function StatusForm({ certificate, onClose }: CertificateSheetProps): ReactNode {
  const [status, setStatus] = useState(certificate.status);
  const change = useChangeCertificateStatus(certificate.enrolmentId);
  const isWithdrawal =
    certificate.issuedAt !== null && status !== 'issued' && status !== 'collected';

  function reportSuccess(): void {
    showToast('Status saved');
    onClose();
  }

  return (
    <>
      <StatusChoices statuses={CERTIFICATE_STATUSES} value={status} onChange={setStatus} />
      {isWithdrawal && (
        <Notice
          tone="warning"
          message="This removes the PDF and its number, and its QR code stops working. The student is told."
        />
      )}
      <OnlineButton
        label={isWithdrawal ? 'Withdraw certificate' : 'Save status'}
        variant={isWithdrawal ? 'destructive' : 'main'}
        busyLabel="Saving"
        isDisabled={status === certificate.status}
        isBusy={change.isPending}
        error={change.variables === status ? change.error : null}
        onPress={() => change.mutate(status, { onSuccess: reportSuccess })}
      />
    </>
  );
}
