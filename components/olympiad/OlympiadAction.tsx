import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { PayAtOffice } from '@/components/institute/PayAtOffice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useEnterFreeOlympiad, usePayOlympiadFee } from '@/hooks/olympiad/useOlympiads';
import { useCapabilities } from '@/hooks/useInstitute';
import type { Olympiad } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

/** What the viewer can do in the edition's current phase. */
export function OlympiadAction({ olympiad }: { olympiad: Olympiad }): ReactNode {
  const { entry, phase, test, testId } = olympiad;
  const openTest = (): void => router.push(`/tests/${testId}`);

  if (!entry) {
    return <RegisterButton olympiad={olympiad} />;
  }
  if (entry.certPdfPath) {
    return (
      <Button
        label="View e-certificate"
        onPress={() => router.push(`/olympiad-certificates/${entry.id}`)}
      />
    );
  }
  if (entry.attempt?.submittedAt) {
    return (
      <Notice tone="success" message="Your answers are in. We will notify you of the results." />
    );
  }
  if (phase === 'live') {
    return <Button label={entry.attempt ? 'Resume' : 'Start'} onPress={openTest} />;
  }
  if (phase === 'awaiting_results' || phase === 'results') {
    return <Notice tone="neutral" message="The test closed before you started it." />;
  }
  return (
    <>
      <Notice tone="success" message="You are registered. Come back when the test opens." />
      {test && (
        <Button label="Read the instructions" variant="secondary" isCompact onPress={openTest} />
      )}
    </>
  );
}

function RegisterButton({ olympiad }: { olympiad: Olympiad }): ReactNode {
  const { id, fee, phase, regOpens, isRegistrationOpen } = olympiad;
  const isSignedIn = useIsSignedIn();
  const { onlinePayment } = useCapabilities();
  const payment = usePayOlympiadFee(id);
  const freeEntry = useEnterFreeOlympiad(id);

  if (!isRegistrationOpen) {
    return (
      <Notice
        tone="neutral"
        message={
          phase === 'announced'
            ? `Registration opens on ${formatInstant(regOpens)}.`
            : 'Registration is closed.'
        }
      />
    );
  }
  if (fee > 0 && !onlinePayment) {
    return <PayAtOffice />;
  }
  if (!isSignedIn) {
    return <Button label="Sign in to register" onPress={() => router.push('/sign-in')} />;
  }
  if (fee === 0) {
    return (
      <OnlineButton
        label="Register for free"
        isBusy={freeEntry.isPending}
        error={freeEntry.error}
        onPress={() => freeEntry.mutate()}
      />
    );
  }
  return (
    <OnlineButton
      label={`Register for ${formatRupees(fee)}`}
      busyLabel="Opening"
      isBusy={payment.isPending}
      error={payment.error}
      onPress={() => payment.mutate(fee)}
    />
  );
}
