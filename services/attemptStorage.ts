import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { loadJson, saveJson } from './jsonStorage';

// The paper is written once and the progress at every tap, so each has its own key.

// Android cannot read back a row over 2 MB, and a question takes up to 15 KB.
const QUESTIONS_PER_ROW = 100;

const questionsSchema = z.array(
  z.object({ questionIndex: z.int(), text: z.string(), options: z.array(z.string()) }),
);

const paperSchema = z.object({
  attemptId: z.string(),
  userId: z.string(),
  testId: z.string(),
  title: z.string(),
  deadlineAt: z.string(),
  acceptsUntil: z.string(),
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

type PaperDetails = z.infer<typeof paperSchema>;
type Questions = z.infer<typeof questionsSchema>;

export type AttemptPaper = PaperDetails & { questions: Questions };
export type AttemptProgress = z.infer<typeof progressSchema>;

/** An attempt that the server has not yet confirmed as final. */
export interface LocalAttempt {
  paper: AttemptPaper;
  progress: AttemptProgress;
}

function buildKey(
  part: 'paper' | 'questions' | 'progress',
  { userId, attemptId }: Pick<AttemptPaper, 'userId' | 'attemptId'>,
): string {
  return `attempt-${part}:${userId}:${attemptId}`;
}

function listQuestionKeys(paper: PaperDetails, questionCount: number): string[] {
  return Array.from(
    { length: Math.ceil(questionCount / QUESTIONS_PER_ROW) },
    (_, rowIndex) => `${buildKey('questions', paper)}:${rowIndex}`,
  );
}

export async function savePaper({ questions, ...paper }: AttemptPaper): Promise<void> {
  const questionWrites = listQuestionKeys(paper, questions.length).map((key, rowIndex) => {
    const offset = rowIndex * QUESTIONS_PER_ROW;
    return saveJson(key, questions.slice(offset, offset + QUESTIONS_PER_ROW));
  });
  await Promise.all([...questionWrites, saveJson(buildKey('paper', paper), paper)]);
}

/** Undefined unless all of them can be read. */
async function loadQuestions(
  paper: PaperDetails,
  questionCount: number,
): Promise<Questions | undefined> {
  const rows = await Promise.all(
    listQuestionKeys(paper, questionCount).map((key) => loadJson(key, questionsSchema)),
  );
  const questions = rows.flatMap((row) => row ?? []);
  return questions.length === questionCount ? questions : undefined;
}

export function saveProgress({ paper, progress }: LocalAttempt): Promise<void> {
  return saveJson(buildKey('progress', paper), progress);
}

export function deleteStoredAttempt(paper: AttemptPaper): Promise<void> {
  return AsyncStorage.multiRemove([
    buildKey('paper', paper),
    buildKey('progress', paper),
    ...listQuestionKeys(paper, paper.questions.length),
  ]);
}

export async function loadAttempts(userId: string): Promise<LocalAttempt[]> {
  const keyPrefix = buildKey('paper', { userId, attemptId: '' });
  const paperKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const attempts: LocalAttempt[] = [];
  for (const paperKey of paperKeys) {
    const paper = await loadJson(paperKey, paperSchema);
    const progress = paper && (await loadJson(buildKey('progress', paper), progressSchema));
    const questions = paper && progress && (await loadQuestions(paper, progress.answers.length));
    if (paper && progress && questions) {
      attempts.push({ paper: { ...paper, questions }, progress });
    }
  }
  return attempts;
}
