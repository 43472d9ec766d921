import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Outcome } from '@/components/ui/Outcome';
import { ValueRow } from '@/components/ui/ValueRow';
import type { ActiveAttempt } from '@/hooks/assessments/useLocalAttempts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatInstant } from '@/utils/dates';
import { countAnswered } from '@/utils/questions';

/** A finished attempt that the server has not yet graded. */
export function AttemptWaiting({ attempt }: { attempt: ActiveAttempt }): ReactNode {
  const { paper, answers, isSubmitted, hasUnsentAnswers } = attempt;
  const isOnline = useIsOnline();
  return (
    <FlowScreen overline={isSubmitted ? 'Test finished' : 'Time is up'} title={paper.title}>
      <ScrollBody>
        <Outcome
          tone={isOnline ? 'info' : 'warning'}
          icon={isOnline ? CloudUpload : WifiOff}
          title={isOnline ? 'Sending your answers' : 'Waiting for a connection'}
          description={
            hasUnsentAnswers
              ? `Your answers are safe on this phone. For them to count, have the app open with a connection before ${formatInstant(paper.acceptsUntil)}.`
              : 'We already have all your answers, and they will be graded.'
          }
        />
        <ValueRow
          isInset
          label="Answered"
          value={`${countAnswered(answers)} of ${answers.length}`}
        />
      </ScrollBody>
    </FlowScreen>
  );
}
