import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { CancellationPolicy } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';

function formatNotice(minDays: number, nextMinDays: number | undefined): string {
  if (nextMinDays === undefined) {
    return minDays === 0 ? 'Before the start' : `${formatCount(minDays, 'day')} or more ahead`;
  }
  return minDays === 0
    ? `Under ${formatCount(nextMinDays, 'day')} ahead`
    : `${minDays} to ${nextMinDays - 1} days ahead`;
}

export function CancellationPolicyCard({ policy }: { policy: CancellationPolicy }): ReactNode {
  const { tiers, transferCharge } = policy;
  return (
    <Section title="If your plans change">
      <Card className="gap-2">
        <Text variant="bodySmall">
          Until 3 days before the start you can move to another batch for{' '}
          {formatRupees(transferCharge)}. Cancelling costs this share of the fee:
        </Text>
        {tiers.map(({ minDaysNotice, chargePercent }, index) => (
          <ValueRow
            key={minDaysNotice}
            label={formatNotice(minDaysNotice, tiers[index - 1]?.minDaysNotice)}
            value={`${chargePercent}%`}
          />
        ))}
      </Card>
    </Section>
  );
}
