import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { AuditEvent } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  return (
    <Card className="gap-1 p-4">
      <Text variant="caption">{formatInstant(event.createdAt)}</Text>
      <Text>{event.summary}</Text>
      <Text variant="caption">
        {event.actorName ? `By ${event.actorName}` : 'Automatic'}
        {event.subjectName ? ` · for ${event.subjectName}` : ''}
      </Text>
    </Card>
  );
}
