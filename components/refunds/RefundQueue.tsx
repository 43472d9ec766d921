import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import { Text } from '@/components/ui/Text';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { REFUND_REASON_LABELS, REFUND_STATUS_LABELS } from '@/constants/paymentLabels';
import { useRefundQueue, type RefundQueueState } from '@/hooks/refunds/useRefunds';
import type { QueuedRefund } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';
import { toOptions } from '@/utils/options';
import { RefundSheet } from './RefundSheet';

const STATE_OPTIONS = toOptions({ open: 'Waiting', refunded: 'Paid' });

export function RefundQueue(): ReactNode {
  const [state, setState] = useState<RefundQueueState>('open');
  const [selectedRefund, setSelectedRefund] = useState<QueuedRefund>();
  const query = useRefundQueue(state);
  return (
    <>
      <UnderlineTabs options={STATE_OPTIONS} value={state} onChange={setState} />
      <QueryList
        query={query}
        getKey={(refund) => refund.id}
        renderItem={(refund) => (
          <ListRow
            leading={<Metric value={refund.daysWaiting} unit="day" />}
            title={refund.studentName}
            caption={REFUND_REASON_LABELS[refund.reason]}
            trailing={<Text variant="rowTitle">{formatRupees(refund.amount)}</Text>}
            onPress={() => setSelectedRefund(refund)}
          >
            <Badge {...REFUND_STATUS_LABELS[refund.status]} />
          </ListRow>
        )}
        empty={{
          icon: Undo2,
          title: state === 'open' ? 'No refunds waiting' : 'No refunds paid yet',
          description: 'Late payments, double payments and cancellations appear here.',
        }}
      />
      {selectedRefund && (
        <RefundSheet refund={selectedRefund} onClose={() => setSelectedRefund(undefined)} />
      )}
    </>
  );
}
