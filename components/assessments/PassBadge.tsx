import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';

export function PassBadge({ passed }: { passed: boolean }): ReactNode {
  return passed ? <Badge label="Passed" tone="success" /> : <Badge label="Failed" tone="error" />;
}
