import Calendar from 'lucide-react-native/icons/calendar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { useStartAttempt } from '@/hooks/assessments/useTests';
import type { StudentTest } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import { TestCounters } from './TestCounters';

interface TestInstructionsProps {
  test: StudentTest;
  onRefresh: () => Promise<unknown>;
}

export function TestInstructions({ test, onRefresh }: TestInstructionsProps): ReactNode {
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <TestCounters test={test} />
        {test.olympiadId ? (
          <Notice
            tone="warning"
            message="The Olympiad is ranked. Your answers must reach us within 60 seconds of your timer ending and before the test closes, so use a steady connection."
          />
        ) : (
          <Notice
            tone="info"
            message="You need a connection to start. If it drops, keep answering: we send your answers when it returns, until the test closes."
          />
        )}
        <Card>
          <DetailRow icon={Calendar} label="Opens" value={formatInstant(test.opensAt)} />
          <DetailRow icon={Hourglass} label="Closes" value={formatInstant(test.closesAt)} />
          <DetailRow
            icon={Timer}
            label="One attempt, no negative marks"
            value="The timer keeps running if you leave, and ends early if the test closes."
          />
        </Card>
      </ScrollBody>
      <Footer>
        <StartButton test={test} />
      </Footer>
    </>
  );
}

function StartButton({ test }: { test: StudentTest }): ReactNode {
  const start = useStartAttempt(test);
  const { state, attempt } = test;
  if (state === 'upcoming') {
    return <Notice tone="neutral" message="Start appears here when the test opens." />;
  }
  if (state === 'missed') {
    return <Notice tone="neutral" message="This test closed before you started it." />;
  }
  const buttonProps = {
    isBusy: start.isPending,
    error: start.error,
    onPress: () => start.mutate(),
  };
  if (!attempt) {
    return <OnlineButton label="Start" busyLabel="Starting" {...buttonProps} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        message="You have already started. If you answered offline on another phone, connect that phone first."
      />
      <OnlineButton
        label={attempt.serverTime < attempt.deadlineAt ? 'Resume' : 'Submit saved answers'}
        {...buttonProps}
      />
    </>
  );
}
