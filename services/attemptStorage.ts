import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { loadJson, saveJson } from './jsonStorage';

// The paper is written once and the progress at every tap, so each has its own key.

const paperSchema = z.object({
  attemptId: z.string(),
  userId: z.string(),
  testId: z.string(),
  title: z.string(),
  deadlineAt: z.string(),
  acceptsUntil: z.string(),
  questions: z.array(
    z.object({ questionIndex: z.int(), text: z.string(), options: z.array(z.string()) }),
  ),
});

const progressSchema = z.object({
  /** In stored question order. */
  answers: z.array(z.int().nullable()),
  revision: z.int(),
  /** The last revision that the server has confirmed. */
  savedRevision: z.int(),
  /** The index in `paper.questions` of the question on screen. */
  position: z.int(),
  isSubmitted: z.boolean(),
  clock: z.object({ serverTime: z.number(), wallTime: z.number(), uptime: z.number() }),
});

export type AttemptPaper = z.infer<typeof paperSchema>;
export type AttemptProgress = z.infer<typeof progressSchema>;

/** An attempt that the server has not yet confirmed as final. */
export interface LocalAttempt {
  paper: AttemptPaper;
  progress: AttemptProgress;
}

function buildKey(
  part: keyof LocalAttempt,
  { userId, attemptId }: Pick<AttemptPaper, 'userId' | 'attemptId'>,
): string {
  return `attempt-${part}:${userId}:${attemptId}`;
}

export function savePaper(paper: AttemptPaper): Promise<void> {
  return saveJson(buildKey('paper', paper), paper);
}

export function saveProgress({ paper, progress }: LocalAttempt): Promise<void> {
  return saveJson(buildKey('progress', paper), progress);
}

export function deleteStoredAttempt(paper: AttemptPaper): Promise<void> {
  return AsyncStorage.multiRemove([buildKey('paper', paper), buildKey('progress', paper)]);
}

export async function loadAttempts(userId: string): Promise<LocalAttempt[]> {
  const keyPrefix = buildKey('paper', { userId, attemptId: '' });
  const paperKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const attempts: LocalAttempt[] = [];
  for (const paperKey of paperKeys) {
    const paper = await loadJson(paperKey, paperSchema);
    const progress = paper && (await loadJson(buildKey('progress', paper), progressSchema));
    if (paper && progress) {
      attempts.push({ paper, progress });
    }
  }
  return attempts;
}
