import type { ReactNode } from 'react';
import { ContactButtons } from '@/components/institute/ContactButtons';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Enrolment } from '@/services/api/generated';
import { ChangeButtons } from './ChangeButtons';

export function ChangeOfPlans({ enrolment }: { enrolment: Enrolment }): ReactNode {
  return (
    <Section title="Change of plans">
      {!enrolment.canTransfer && (
        <>
          <Text variant="bodySmall">
            Called back to your ship? It is too late to transfer in the app, but the office can
            still move your seat.
          </Text>
          <ContactButtons />
        </>
      )}
      {enrolment.canCancel && <ChangeButtons enrolment={enrolment} />}
    </Section>
  );
}
