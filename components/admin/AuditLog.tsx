import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useAuditEvents } from '@/hooks/admin/useAdmin';
import type { AuditArea } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { AuditEventRow } from './AuditEventRow';

const AREA_OPTIONS = toOptions({
  all: 'All',
  catalogue: 'Catalogue',
  money: 'Money',
  accounts: 'Accounts',
});

export function AuditLog(): ReactNode {
  const [area, setArea] = useState<AuditArea | 'all'>('all');
  const query = useAuditEvents({ area: area === 'all' ? undefined : area });
  return (
    <>
      <UnderlineTabs options={AREA_OPTIONS} value={area} onChange={setArea} />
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
    </>
  );
}
