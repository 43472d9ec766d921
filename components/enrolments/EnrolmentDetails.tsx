import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Enrolment } from '@/services/api/generated';
import { formatDate, formatTime } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { ChangeOfPlans } from './ChangeOfPlans';
import { EnrolmentCard } from './EnrolmentCard';
import { FeeBreakdown } from './FeeBreakdown';
import { HoldPanel, type FetchedEnrolmentProps } from './HoldPanel';

export function EnrolmentDetails({ enrolment, fetchedAt }: FetchedEnrolmentProps): ReactNode {
  const isAttending =
    !enrolment.isBatchCancelled && ['confirmed', 'part_paid', 'paid'].includes(enrolment.status);
  return (
    <>
      <EnrolmentCard enrolment={enrolment} opensDetails={false} />
      <HoldPanel enrolment={enrolment} fetchedAt={fetchedAt} />
      {isAttending && <JoiningInstructions batch={enrolment.batch} />}
      <Section title="Fee">
        <Card className="gap-3">
          <FeeBreakdown fee={enrolment} discountLabel="Discount" />
          <ValueRow label="Paid" value={formatRupees(enrolment.paid)} />
          {enrolment.cancellationCharge !== null && (
            <ValueRow
              label="Cancellation charge"
              value={formatRupees(enrolment.cancellationCharge)}
            />
          )}
        </Card>
      </Section>
      {isAttending && <ChangeOfPlans enrolment={enrolment} />}
    </>
  );
}

function JoiningInstructions({ batch }: { batch: Enrolment['batch'] }): ReactNode {
  const day = formatDate(batch.startDate, 'EEE d MMM yyyy');
  return (
    <Section title="Joining instructions">
      <Card>
        <DetailRow
          icon={Clock}
          label="Report on"
          value={batch.reportingTime ? `${day}, ${formatTime(batch.reportingTime)}` : day}
        />
        <DetailRow icon={MapPin} label="Venue" value={batch.venue} />
        <DetailRow icon={ClipboardList} label="On the day" value={batch.joiningInstructions} />
      </Card>
    </Section>
  );
}
