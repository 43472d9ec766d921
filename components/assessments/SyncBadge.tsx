import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { ActiveAttempt } from '@/hooks/assessments/useLocalAttempts';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SyncBadge({ attempt }: { attempt: ActiveAttempt }): ReactNode {
  const isOnline = useIsOnline();
  if (!attempt.hasUnsentAnswers && !attempt.isLocked) {
    return <Badge label="Saved" tone="success" />;
  }
  return isOnline ? (
    <Badge label="Sending" tone="info" />
  ) : (
    <Badge label="Waiting to send" tone="warning" />
  );
}
