import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useCancelBatch } from '@/hooks/front-desk/useRoster';
import type { Roster } from '@/services/api/generated';

export function BatchCancellation({ roster }: { roster: Roster }): ReactNode {
  const { batch, entries, waitlistCount } = roster;
  const cancellation = useCancelBatch(batch.id);
  return (
    <>
      <ScrollBody>
        <BatchSummaryRow batch={batch} />
        <Card className="gap-3">
          <ValueRow label="Students with a seat" value={String(entries.length)} />
          <ValueRow label="Seats being held" value={String(batch.seatsHeld)} />
          <ValueRow label="On the waitlist" value={String(waitlistCount)} />
        </Card>
        <Notice
          tone="warning"
          message="Everyone is told at once, and holds are released. Each student then chooses a free transfer or a full refund. This cannot be undone."
        />
      </ScrollBody>
      <Footer>
        <OnlineButton
          label="Cancel this batch"
          variant="destructive"
          isBusy={cancellation.isPending}
          error={cancellation.error}
          onPress={() =>
            cancellation.mutate(undefined, {
              onSuccess: () => router.replace(`/admin/batches/${batch.id}/roster`),
            })
          }
        />
      </Footer>
    </>
  );
}
