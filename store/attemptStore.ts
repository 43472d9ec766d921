import { create } from 'zustand';
import type { Attempt } from '@/services/api/generated';
import {
  deleteStoredAttempt,
  loadAttempts,
  savePaper,
  saveProgress,
  type AttemptProgress,
  type LocalAttempt,
} from '@/services/attemptStorage';
import { estimateServerTime, readPhoneClocks, type ClockReading } from '@/utils/serverClock';
import { useAccountStore } from './accountStore';
import { showToast } from './toastStore';

interface AttemptState {
  /** Read these through `selectOwnAttempts`. */
  attempts: LocalAttempt[];
}

export const useAttemptStore = create<AttemptState>(() => ({ attempts: [] }));

/** The account can change a moment before the store does, so every read checks the owner. */
export function selectOwnAttempts({ attempts } = useAttemptStore.getState()): LocalAttempt[] {
  const userId = useAccountStore.getState().session?.userId;
  return attempts.filter(({ paper }) => paper.userId === userId);
}

export function findAttempt(attemptId: string): LocalAttempt | undefined {
  return selectOwnAttempts().find(({ paper }) => paper.attemptId === attemptId);
}

export function hasUnsentAnswers({ progress }: LocalAttempt): boolean {
  return progress.revision > progress.savedRevision;
}

/** As of the last `advanceClocks` or server response. */
export function isLocked({ paper, progress }: LocalAttempt): boolean {
  return progress.isSubmitted || progress.clock.serverTime >= Date.parse(paper.deadlineAt);
}

function replaceInMemory(attemptId: string, replacements: LocalAttempt[]): void {
  useAttemptStore.setState(({ attempts }) => ({
    attempts: [...attempts.filter(({ paper }) => paper.attemptId !== attemptId), ...replacements],
  }));
}

// The attempt stays in memory and keeps syncing, so a full disk need not end it.
function reportStorageFailure(error: unknown): void {
  console.warn('Could not store the attempt', error);
  showToast('Your phone could not store your answers. Keep the app open until they are sent.');
}

function updateProgress(attempt: LocalAttempt, changes: Partial<AttemptProgress>): void {
  const updated = { ...attempt, progress: { ...attempt.progress, ...changes } };
  saveProgress(updated).catch(reportStorageFailure);
  replaceInMemory(attempt.paper.attemptId, [updated]);
}

export function addAttempt(attempt: LocalAttempt): void {
  // The response to a repeated Start must not replace answers given since the first.
  if (!findAttempt(attempt.paper.attemptId)) {
    Promise.all([savePaper(attempt.paper), saveProgress(attempt)]).catch(reportStorageFailure);
    replaceInMemory(attempt.paper.attemptId, [attempt]);
  }
}

export async function restoreAttempts(userId: string): Promise<void> {
  for (const attempt of await loadAttempts(userId)) {
    replaceInMemory(attempt.paper.attemptId, [attempt]);
  }
  advanceClocks();
}

export function removeAttempt({ paper }: LocalAttempt): Promise<void> {
  replaceInMemory(paper.attemptId, []);
  return deleteStoredAttempt(paper);
}

/** For sign-out. Unsent answers stay on the phone until their owner signs in again. */
export async function removeSyncedAttempts(): Promise<void> {
  const syncedAttempts = selectOwnAttempts().filter((attempt) => !hasUnsentAnswers(attempt));
  await Promise.all(syncedAttempts.map(removeAttempt));
}

/** Stores the time that has passed, so that setting the phone's clock back cannot return it. */
export function advanceClocks(): void {
  for (const attempt of selectOwnAttempts().filter((candidate) => !isLocked(candidate))) {
    const serverTime = estimateServerTime(attempt.progress.clock);
    updateProgress(attempt, { clock: { serverTime, ...readPhoneClocks() } });
  }
}

function updateUnlessLocked(
  attemptId: string,
  getChanges: (progress: AttemptProgress) => Partial<AttemptProgress>,
): void {
  advanceClocks();
  const attempt = findAttempt(attemptId);
  if (attempt && !isLocked(attempt)) {
    updateProgress(attempt, getChanges(attempt.progress));
  }
}

export function selectAnswer(attemptId: string, questionIndex: number, optionIndex: number): void {
  updateUnlessLocked(attemptId, ({ answers, revision }) => ({
    answers: answers.map((answer, index) => (index === questionIndex ? optionIndex : answer)),
    revision: revision + 1,
  }));
}

export function moveToQuestion(attemptId: string, position: number): void {
  updateUnlessLocked(attemptId, () => ({ position }));
}

export function requestSubmission(attemptId: string): void {
  updateUnlessLocked(attemptId, () => ({ isSubmitted: true }));
}

/** Takes in the server's copy, which may lack newer taps or have answers from another phone. */
export function applySavedAttempt(saved: Attempt, clock: ClockReading): void {
  const attempt = findAttempt(saved.id);
  if (!attempt) {
    return;
  }
  const { progress } = attempt;
  const answers = progress.answers.map((answer, index) => answer ?? saved.answers[index] ?? null);
  const isInSync = answers.every((answer, index) => answer === saved.answers[index]);
  const revision = Math.max(progress.revision, isInSync ? saved.revision : saved.revision + 1);
  updateProgress(attempt, {
    answers,
    revision,
    savedRevision: isInSync ? revision : saved.revision,
    clock,
    // Only the server's time ends an attempt: a phone clock that jumped ahead must not.
    isSubmitted: progress.isSubmitted || clock.serverTime >= Date.parse(saved.deadlineAt),
  });
}
