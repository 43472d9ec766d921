import { router } from 'expo-router';
import Anchor from 'lucide-react-native/icons/anchor';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { PayAtOffice } from '@/components/institute/PayAtOffice';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button } from '@/components/ui/Button';
import { CounterStrip } from '@/components/ui/CounterStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useBuyMembership } from '@/hooks/membership/useMembership';
import { useCapabilities } from '@/hooks/useInstitute';
import type { MembershipPlan, User } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface MembershipOfferProps {
  plan: MembershipPlan;
  user: User | undefined;
}

export function MembershipOffer({ plan, user }: MembershipOfferProps): ReactNode {
  const memberUntil = user?.isMember ? user.memberUntil : null;
  if (!plan.isOnSale && !memberUntil) {
    return (
      <EmptyState
        icon={BadgePercent}
        title="Membership is not on sale"
        description="Check again later, or ask admissions."
      />
    );
  }
  return (
    <>
      <ScrollBody>
        <FeatureCard overline="Membership" icon={Anchor}>
          <Text
            variant="displaySmall"
            color="brandText"
            className="pb-6"
          >{`${plan.discountPercent}% off\nevery course`}</Text>
          <Text variant="rowTitle" color="brandTextSecondary">
            {memberUntil ? `Member until ${formatDate(memberUntil)}` : 'Starts the moment you pay'}
          </Text>
        </FeatureCard>
        <CounterStrip
          counters={[
            { icon: BadgePercent, value: `${plan.discountPercent}%`, label: 'Discount' },
            { icon: CalendarDays, value: String(plan.validityMonths), label: 'Months' },
            { icon: Wallet, value: formatRupees(plan.price), label: 'Price' },
          ]}
        />
        <Text color="textSecondary">
          The discount applies to every seat you book while you are a member, and you can use coins
          on top of it. Renewing early adds {formatCount(plan.validityMonths, 'month')} to your
          current expiry date.
        </Text>
      </ScrollBody>
      <Footer>
        <BuyButton plan={plan} user={user} />
      </Footer>
    </>
  );
}

function BuyButton({ plan, user }: MembershipOfferProps): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { onlinePayment } = useCapabilities();
  const purchase = useBuyMembership();

  if (!plan.isOnSale) {
    return <Notice tone="info" message="Renewals are not on sale at the moment." />;
  }
  if (!onlinePayment) {
    return <PayAtOffice />;
  }
  if (!isSignedIn) {
    return <Button label="Sign in to buy" onPress={() => router.push('/sign-in')} />;
  }
  return (
    <OnlineButton
      label={`${user?.isMember ? 'Renew' : 'Buy'} for ${formatRupees(plan.price)}`}
      busyLabel="Opening"
      isBusy={purchase.isPending}
      error={purchase.error}
      onPress={() => purchase.mutate(plan.price)}
    />
  );
}
