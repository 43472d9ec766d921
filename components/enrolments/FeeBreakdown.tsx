import type { ReactNode } from 'react';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Enrolment } from '@/services/api/generated';
import { PAISE_PER_COIN } from '@/utils/checkoutTotals';
import { formatRupees } from '@/utils/money';

type Fee = Pick<Enrolment, 'grossFee' | 'discount' | 'coinsUsed' | 'netFee' | 'transferCharges'>;

export function FeeBreakdown({
  fee,
  discountLabel = 'Member discount',
}: {
  fee: Fee;
  discountLabel?: string;
}): ReactNode {
  return (
    <>
      <ValueRow label="Course fee" value={formatRupees(fee.grossFee - fee.transferCharges)} />
      {fee.transferCharges > 0 && (
        <ValueRow label="Transfer charges" value={formatRupees(fee.transferCharges)} />
      )}
      {fee.discount > 0 && (
        <ValueRow label={discountLabel} value={formatRupees(-fee.discount)} color="success" />
      )}
      {fee.coinsUsed > 0 && (
        <ValueRow
          label="Coins"
          value={formatRupees(-fee.coinsUsed * PAISE_PER_COIN)}
          color="success"
        />
      )}
      <ValueRow label="Total" value={formatRupees(fee.netFee)} isInset />
    </>
  );
}
