import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { AttemptPaper, AttemptProgress } from '@/services/attemptStorage';
import {
  advanceClocks,
  findAttempt,
  hasUnsentAnswers,
  isLocked,
  selectOwnAttempts,
  useAttemptStore,
} from '@/store/attemptStore';
import { estimateServerTime } from '@/utils/serverClock';

export interface ActiveAttempt extends Pick<
  AttemptProgress,
  'answers' | 'position' | 'isSubmitted'
> {
  paper: AttemptPaper;
  hasUnsentAnswers: boolean;
  isLocked: boolean;
}

/** Leaves out the clock, so that the passing of time does not re-render the question. */
export function useActiveAttempt(testId: string): ActiveAttempt | undefined {
  return useAttemptStore(
    useShallow((state) => {
      const attempt = selectOwnAttempts(state).find(({ paper }) => paper.testId === testId);
      if (!attempt) {
        return undefined;
      }
      const { answers, position, isSubmitted } = attempt.progress;
      return {
        paper: attempt.paper,
        answers,
        position,
        isSubmitted,
        hasUnsentAnswers: hasUnsentAnswers(attempt),
        isLocked: isLocked(attempt),
      };
    }),
  );
}

export function useActiveTestIds(): string[] {
  return useAttemptStore(
    useShallow((state) =>
      selectOwnAttempts(state)
        .map(({ paper }) => paper.testId)
        .sort(),
    ),
  );
}

export function useHasUnsentAnswers(): boolean {
  return useAttemptStore((state) => selectOwnAttempts(state).some(hasUnsentAnswers));
}

function calculateSecondsLeft({ attemptId, deadlineAt }: AttemptPaper): number {
  const clock = findAttempt(attemptId)?.progress.clock;
  const millisecondsLeft = clock ? Date.parse(deadlineAt) - estimateServerTime(clock) : 0;
  return Math.max(0, Math.ceil(millisecondsLeft / 1000));
}

/** Re-renders its caller every second, and locks the attempt at zero. */
export function useSecondsLeft(paper: AttemptPaper): number {
  const [secondsLeft, setSecondsLeft] = useState(() => calculateSecondsLeft(paper));
  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = calculateSecondsLeft(paper);
      setSecondsLeft(seconds);
      if (seconds === 0) {
        advanceClocks();
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [paper]);
  return secondsLeft;
}
