import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { saveAnswers, submitAttempt } from '@/services/api/generated';
import { getTestOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { LocalAttempt } from '@/services/attemptStorage';
import { hasErrorCode, isOutcomeUnknown } from '@/services/errors';
import { useAccountStore } from '@/store/accountStore';
import {
  advanceClocks,
  applySavedAttempt,
  findAttempt,
  hasUnsentAnswers,
  isLocked,
  removeAttempt,
  restoreAttempts,
  selectOwnAttempts,
  useAttemptStore,
} from '@/store/attemptStore';
import { showToast } from '@/store/toastStore';
import { readPhoneClocks } from '@/utils/serverClock';

const RETRY_INTERVAL_MS = 5000;

/** Restores the signed-in user's attempts and sends their answers, whichever screen is open. */
export function useAttemptSync(queryClient: QueryClient, isSessionRestored: boolean): void {
  const userId = useAccountStore((state) => state.session?.userId);
  useEffect(() => {
    if (!isSessionRestored || !userId) {
      return undefined;
    }
    const stopSync = startSync(queryClient);
    void restoreAttempts(userId);
    return () => {
      stopSync();
      useAttemptStore.setState({ attempts: [] });
    };
  }, [queryClient, isSessionRestored, userId]);
}

function needsSending(attempt: LocalAttempt): boolean {
  return hasUnsentAnswers(attempt) || isLocked(attempt);
}

function startSync(queryClient: QueryClient): () => void {
  const inFlightIds = new Set<string>();

  // One request at a time for each attempt. Taps made meanwhile go out together in the next.
  function sendAttempts(attempts: LocalAttempt[]): void {
    for (const attempt of attempts) {
      const { attemptId } = attempt.paper;
      if (onlineManager.isOnline() && !inFlightIds.has(attemptId)) {
        inFlightIds.add(attemptId);
        void sendUntilSynced(queryClient, attempt).finally(() => inFlightIds.delete(attemptId));
      }
    }
  }

  function sendPendingAttempts(): void {
    sendAttempts(selectOwnAttempts().filter(needsSending));
  }

  // Even an attempt with nothing to send gets the server's time from this.
  function resumeSync(isAvailable: boolean): void {
    advanceClocks();
    if (isAvailable) {
      sendAttempts(selectOwnAttempts());
    }
  }

  const timer = setInterval(() => {
    advanceClocks();
    sendPendingAttempts();
  }, RETRY_INTERVAL_MS);
  const subscriptions = [
    useAttemptStore.subscribe(sendPendingAttempts),
    onlineManager.subscribe(resumeSync),
    focusManager.subscribe(resumeSync),
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

async function sendUntilSynced(
  queryClient: QueryClient,
  firstVersion: LocalAttempt,
): Promise<void> {
  const { attemptId } = firstVersion.paper;
  try {
    let attempt: LocalAttempt | undefined = firstVersion;
    do {
      await sendAttempt(queryClient, attempt);
      attempt = findAttempt(attemptId);
    } while (attempt && needsSending(attempt));
  } catch (error) {
    // After any other failure the answers stay on the phone, and the timer sends them again.
    if (hasErrorCode(error, 'test_closed', 'already_attempted')) {
      await discardEndedAttempt(queryClient, attemptId);
    } else if (!isOutcomeUnknown(error) && !hasErrorCode(error, 'unauthenticated')) {
      console.warn(`Could not send attempt ${attemptId}`, error);
    }
  }
}

async function sendAttempt(queryClient: QueryClient, attempt: LocalAttempt): Promise<void> {
  const { attemptId, testId } = attempt.paper;
  const { answers, revision, isSubmitted } = attempt.progress;
  const request = { path: { attemptId }, body: { answers, revision, shouldMerge: true } };

  if (!isSubmitted) {
    // Read before the request, so that a slow response cannot add time.
    const phoneClocks = readPhoneClocks();
    const { data } = await saveAnswers(request);
    applySavedAttempt(data, { ...phoneClocks, serverTime: Date.parse(data.serverTime) });
    return;
  }
  const { data } = await submitAttempt(request);
  // If the account has changed meanwhile, the cache belongs to someone else.
  if (findAttempt(attemptId)) {
    queryClient.setQueryData(
      getTestOptions({ path: { testId } }).queryKey,
      (test) => test && { ...test, state: 'submitted' as const, attempt: data },
    );
    void queryClient.invalidateQueries();
  }
  await removeAttempt(attempt);
}

async function discardEndedAttempt(queryClient: QueryClient, attemptId: string): Promise<void> {
  const attempt = findAttempt(attemptId);
  if (!attempt) {
    return;
  }
  const { title, testId } = attempt.paper;
  if (hasUnsentAnswers(attempt)) {
    showToast(`${title} ended before your last answers could be sent`);
  }
  // The cached test predates the attempt, and would offer Start again.
  queryClient.removeQueries(getTestOptions({ path: { testId } }));
  void queryClient.invalidateQueries();
  await removeAttempt(attempt);
}
