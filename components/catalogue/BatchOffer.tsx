import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { JoinWaitlistButton } from '@/components/waitlist/JoinWaitlistButton';
import { WaitlistStatus } from '@/components/waitlist/WaitlistStatus';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Batch, Enrolment, WaitlistEntry } from '@/services/api/generated';
import { formatDate, formatDateRange } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { SeatsBadge } from './SeatsBadge';

interface BatchOfferProps {
  batch: Batch;
  /** The viewer's own hold or seat in this batch. */
  enrolment: Enrolment | undefined;
  waitlistEntry?: WaitlistEntry;
}

export function BatchOffer({ batch, enrolment, waitlistEntry }: BatchOfferProps): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <ListRow
        leading={<DateTile date={batch.startDate} />}
        title={formatDateRange(batch.startDate, batch.endDate)}
        className="border-0 p-0"
      >
        <SeatsBadge batch={batch} />
      </ListRow>
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="title">{formatRupees(batch.memberFee ?? batch.fee)}</Text>
          {batch.memberFee !== null && (
            <Text variant="caption" color="accentForeground">
              Member price · usually {formatRupees(batch.fee)}
            </Text>
          )}
        </View>
        <BookButton batch={batch} enrolment={enrolment} />
      </View>
      {waitlistEntry && <WaitlistStatus entry={waitlistEntry} />}
      {batch.status === 'full' && !enrolment && !waitlistEntry && (
        <JoinWaitlistButton batchId={batch.id} />
      )}
    </Card>
  );
}

function BookButton({ batch, enrolment }: BatchOfferProps): ReactNode {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const checkoutPath = `/checkout/${batch.id}`;

  if (enrolment) {
    return (
      <Button
        label={enrolment.status === 'held' ? 'Resume' : 'Your seat'}
        variant="secondary"
        isCompact
        onPress={() => router.push(`/enrolments/${enrolment.id}`)}
      />
    );
  }
  return (
    <Button
      label="Book"
      accessibilityLabel={`Book ${formatDate(batch.startDate)}`}
      variant="primary"
      isCompact
      className="px-8"
      isDisabled={batch.status !== 'open' || !isOnline}
      onPress={() =>
        router.push(
          isSignedIn ? checkoutPath : { pathname: '/sign-in', params: { next: checkoutPath } },
        )
      }
    />
  );
}
