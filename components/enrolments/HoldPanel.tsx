import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Countdown } from '@/components/ui/Countdown';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useReleaseHold } from '@/hooks/booking/useEnrolments';
import { useNow } from '@/hooks/useNow';
import type { Enrolment } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';

export interface FetchedEnrolmentProps {
  enrolment: Enrolment;
  /** The phone's time when `enrolment` arrived. */
  fetchedAt: number;
}

export function HoldPanel({ enrolment, fetchedAt }: FetchedEnrolmentProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const release = useReleaseHold(enrolment.id, () => {
    setIsConfirming(false);
    showToast('Seat released');
    goBack();
  });

  if (enrolment.cancelReason === 'hold_expired' || enrolment.cancelReason === 'hold_released') {
    return <Notice tone="warning" message="This seat is no longer held for you." />;
  }
  if (enrolment.holdExpiresAt === null) {
    return null;
  }
  // Measured against the server's time, so a phone with a wrong clock counts down correctly.
  const remainingMs = Date.parse(enrolment.holdExpiresAt) - Date.parse(enrolment.serverTime);
  return (
    <Card rule="left" className="flex-row flex-wrap items-center justify-between p-4">
      <View>
        <Text variant="overline">Seat held for</Text>
        <HoldCountdown expiresAt={fetchedAt + remainingMs} />
      </View>
      <Button
        label="Release seat"
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Release this seat?"
          message="Someone else can then book it. Any coins you used come back, and a payment that is still on its way is refunded."
          confirmLabel="Release"
          cancelLabel="Keep seat"
          isBusy={release.isPending}
          error={release.error}
          onConfirm={() => release.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function HoldCountdown({ expiresAt }: { expiresAt: number }): ReactNode {
  return <Countdown seconds={Math.max(0, Math.floor((expiresAt - useNow()) / 1000))} />;
}
