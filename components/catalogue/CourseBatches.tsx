import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import type { AshoreDates } from '@/hooks/catalogue/useCourses';
import type { Batch, Enrolment, WaitlistEntry } from '@/services/api/generated';
import { BatchOffer } from './BatchOffer';

interface CourseBatchesProps {
  batches: Batch[];
  enrolments: Enrolment[];
  waitlistEntries: WaitlistEntry[];
  ashoreDates: Partial<AshoreDates>;
}

export function CourseBatches({
  batches,
  enrolments,
  waitlistEntries,
  ashoreDates,
}: CourseBatchesProps): ReactNode {
  if (batches.length === 0) {
    return (
      <EmptyState
        icon={CalendarX}
        title="No upcoming batches"
        description="Follow this course to hear about new dates."
      />
    );
  }
  const { ashoreFrom, ashoreUntil } = ashoreDates;
  const ashoreBatches = batches.filter(
    (batch) =>
      ashoreFrom && ashoreUntil && batch.startDate >= ashoreFrom && batch.endDate <= ashoreUntil,
  );
  const sections = [
    { title: 'While you are ashore', batches: ashoreBatches },
    {
      title: ashoreBatches.length > 0 ? 'Other batches' : 'Batches',
      batches: batches.filter((batch) => !ashoreBatches.includes(batch)),
    },
  ];

  return sections
    .filter((section) => section.batches.length > 0)
    .map((section) => (
      <Section key={section.title} title={section.title}>
        {section.batches.map((batch) => (
          <BatchOffer
            key={batch.id}
            batch={batch}
            waitlistEntry={waitlistEntries.find(({ batchId }) => batchId === batch.id)}
            enrolment={enrolments.find(
              ({ batchId, status }) => batchId === batch.id && status !== 'cancelled',
            )}
          />
        ))}
      </Section>
    ));
}
