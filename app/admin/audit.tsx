import type { ReactNode } from 'react';
import { AuditLog } from '@/components/admin/AuditLog';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function AuditLogScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Audit log">
      <AuditLog />
    </FlowScreen>
  );
}
