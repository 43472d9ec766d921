import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { SeatsBadge } from '@/components/catalogue/SeatsBadge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import type { Batch } from '@/services/api/generated';

export function UpcomingBatches({ batches }: { batches: Batch[] }): ReactNode {
  return (
    <Section
      title="Upcoming batches"
      action={
        <Button
          label="All courses"
          variant="plain"
          isCompact
          className="px-0"
          onPress={() => router.navigate('/courses')}
        />
      }
    >
      {batches.length === 0 && (
        <EmptyState
          icon={CalendarX}
          title="No upcoming batches"
          description="Ask admissions about new dates."
        />
      )}
      {batches.map((batch) => (
        <BatchSummaryRow
          key={batch.id}
          batch={batch}
          onPress={() => router.push(`/courses/${batch.courseId}`)}
        >
          <SeatsBadge batch={batch} />
        </BatchSummaryRow>
      ))}
    </Section>
  );
}
