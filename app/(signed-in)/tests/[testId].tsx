import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AttemptQuestion } from '@/components/assessments/AttemptQuestion';
import { AttemptWaiting } from '@/components/assessments/AttemptWaiting';
import { TestOverview } from '@/components/assessments/TestOverview';
import { useActiveAttempt } from '@/hooks/assessments/useLocalAttempts';

export default function TestScreen(): ReactNode {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const attempt = useActiveAttempt(testId);
  const [hasShownAttempt, setHasShownAttempt] = useState(false);

  if (!attempt) {
    return <TestOverview testId={testId} isJustFinished={hasShownAttempt} />;
  }
  if (!hasShownAttempt) {
    setHasShownAttempt(true);
  }
  return attempt.isLocked ? (
    <AttemptWaiting attempt={attempt} />
  ) : (
    <AttemptQuestion attempt={attempt} />
  );
}
