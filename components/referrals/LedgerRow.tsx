import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { CoinTransaction } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';
import { formatNumber } from '@/utils/money';

const REASON_LABELS: Record<CoinTransaction['reason'], string> = {
  referral: 'Referral reward',
  redeem: 'Used on a booking',
  refund: 'Returned from a booking',
  referral_reversal: 'Referral reward taken back',
};

export function LedgerRow({ transaction }: { transaction: CoinTransaction }): ReactNode {
  const { delta, reason, createdAt } = transaction;
  return (
    <ListRow
      title={REASON_LABELS[reason]}
      caption={formatInstantDate(createdAt)}
      trailing={
        <Text
          variant="title"
          color={delta > 0 ? 'success' : 'text'}
        >{`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}</Text>
      }
    />
  );
}
