import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { StatusLabel } from '@/constants/theme';
import type { DeletionRequest } from '@/services/api/generated';
import { formatContacts } from '@/utils/contacts';
import { formatInstantDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const WARNING_DAYS = 10;

function getDeadlineLabel(daysLeft: number): StatusLabel {
  if (daysLeft < 0) {
    return { label: `${formatCount(-daysLeft, 'day')} overdue`, tone: 'error' };
  }
  if (daysLeft === 0) {
    return { label: 'Due today', tone: 'error' };
  }
  return {
    label: `${formatCount(daysLeft, 'day')} left`,
    tone: daysLeft <= WARNING_DAYS ? 'warning' : 'neutral',
  };
}

interface DeletionRequestCardProps {
  request: DeletionRequest;
  onErase: () => void;
}

export function DeletionRequestCard({ request, onErase }: DeletionRequestCardProps): ReactNode {
  const { fullName, blockers } = request;
  return (
    <Card rule={blockers.length === 0 ? 'left' : undefined} className="p-4">
      <ListRow
        overline={`Asked ${formatInstantDate(request.requestedAt)}`}
        title={fullName}
        caption={formatContacts(request)}
        className="border-0 p-0"
        onPress={() => router.push(`/admin/students/${request.userId}`)}
      >
        <Badge {...getDeadlineLabel(request.daysLeft)} />
      </ListRow>
      {blockers.length === 0 ? (
        <Button
          label="Erase account"
          accessibilityLabel={`Erase account of ${fullName}`}
          variant="destructive"
          isCompact
          onPress={onErase}
        />
      ) : (
        <Section title="Settle first">
          {blockers.map((blocker) => (
            <Notice key={blocker.id} tone="warning" message={blocker.description} />
          ))}
          {blockers.some((blocker) => blocker.kind === 'refund') && (
            <Button
              label="Open refunds"
              variant="secondary"
              isCompact
              onPress={() => router.push('/admin/refunds')}
            />
          )}
        </Section>
      )}
    </Card>
  );
}
