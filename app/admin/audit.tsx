import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { AuditEventRow } from '@/components/admin/AuditEventRow';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { useAuditEvents } from '@/hooks/admin/useAdmin';

export default function AuditLogScreen(): ReactNode {
  const query = useAuditEvents();
  return (
    <FlowScreen overline="Admin" title="Audit log">
      <QueryList
        query={query}
        getKey={(event) => event.id}
        renderItem={(event) => <AuditEventRow event={event} />}
        empty={{
          icon: ScrollText,
          title: 'Nothing recorded yet',
          description: 'Changes to fees, seats, payments, roles and statuses appear here.',
        }}
      />
    </FlowScreen>
  );
}
