import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { LedgerRow } from '@/components/referrals/LedgerRow';
import { ReferralSummary } from '@/components/referrals/ReferralSummary';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useCoinLedger } from '@/hooks/referrals/useCoinLedger';

export default function ReferralsScreen(): ReactNode {
  const { data: user } = useCurrentUser();
  const ledger = useCoinLedger();
  return (
    <FlowScreen overline="Coins" title="Refer & earn">
      <QueryList
        query={ledger}
        header={user && <ReferralSummary user={user} />}
        getKey={(transaction) => transaction.id}
        getSectionTitle={() => 'Coin ledger'}
        renderItem={(transaction) => <LedgerRow transaction={transaction} />}
        empty={{
          icon: Coins,
          title: 'No coins yet',
          description: 'Share your code to earn your first coins.',
        }}
      />
    </FlowScreen>
  );
}
