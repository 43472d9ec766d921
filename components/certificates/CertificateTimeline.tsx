import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { CERTIFICATE_STATUS_LABELS, CERTIFICATE_STATUSES } from '@/constants/certificateLabels';
import type { Certificate, CertificateStatus } from '@/services/api/generated';
import { formatDate, formatInstantDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

const STEP_TIME_FIELDS = {
  in_preparation: 'preparedAt',
  issued: 'issuedAt',
  collected: 'collectedAt',
} as const;

function getStepState({ status }: Certificate, step: CertificateStatus): TimelineStep['state'] {
  if (CERTIFICATE_STATUSES.indexOf(step) > CERTIFICATE_STATUSES.indexOf(status)) {
    return 'future';
  }
  return step === status && status !== 'collected' ? 'current' : 'completed';
}

function getStepTitle({ status }: Certificate, step: CertificateStatus): string {
  const isPastFirstStep = step === 'awaiting_completion' && status !== step;
  return isPastFirstStep ? 'Training' : CERTIFICATE_STATUS_LABELS[step].label;
}

function getStepCaption(certificate: Certificate, step: CertificateStatus): string | undefined {
  if (step === 'awaiting_completion') {
    return `Course ${certificate.hasCourseEnded ? 'ended' : 'ends'} ${formatDate(certificate.endDate)}`;
  }
  const reachedAt = certificate[STEP_TIME_FIELDS[step]];
  return reachedAt ? formatInstantDate(reachedAt) : undefined;
}

function describeNextStep({ status, hasCourseEnded }: Certificate): string {
  if (status === 'issued') {
    return 'Collect the printed copy from the office.';
  }
  if (!hasCourseEnded) {
    return 'It can be issued once the course has ended.';
  }
  return status === 'in_preparation'
    ? 'The office is preparing it. We will tell you when it is ready.'
    : 'The office has yet to confirm that you completed the course.';
}

function CurrentStepDetail({ certificate }: { certificate: Certificate }): ReactNode {
  if (certificate.balance === 0 || certificate.issuedAt) {
    return <Text variant="bodySmall">{describeNextStep(certificate)}</Text>;
  }
  return (
    <>
      <Text variant="bodySmall" color="warning">
        {`It cannot be issued until you pay the balance of ${formatRupees(certificate.balance)}.`}
      </Text>
      <Button
        label="View balance"
        variant="primary"
        isCompact
        onPress={() => router.push(`/enrolments/${certificate.enrolmentId}`)}
      />
    </>
  );
}

export function CertificateTimeline({ certificate }: { certificate: Certificate }): ReactNode {
  const steps = CERTIFICATE_STATUSES.map((step) => ({
    title: getStepTitle(certificate, step),
    state: getStepState(certificate, step),
    caption: getStepCaption(certificate, step),
    detail: <CurrentStepDetail certificate={certificate} />,
  }));
  return <Timeline steps={steps} />;
}
