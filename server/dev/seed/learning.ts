import { parse } from 'csv-parse/sync';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { readFile } from 'node:fs/promises';
import type { Context } from '../../src/context.ts';
import { runInTransaction, type DatabaseScope } from '../../src/database/transaction.ts';
import { getStartOfDate, getToday, toDate } from '../../src/formats/calendar.ts';
import { saveAnswers } from '../../src/modules/assessments/attempts/save-answers.ts';
import { startAttempt } from '../../src/modules/assessments/attempts/start-attempt.ts';
import { createTest } from '../../src/modules/assessments/authoring/edit-tests.ts';
import type { ManagedTest, TestInput } from '../../src/modules/assessments/authoring/schemas.ts';
import { importQuestions } from '../../src/modules/assessments/question-files/import-questions.ts';
import { createOlympiad } from '../../src/modules/olympiads/edit-olympiads.ts';
import { enterFreeOlympiad } from '../../src/modules/olympiads/entries.ts';
import { publishRanks } from '../../src/modules/olympiads/publish-ranks.ts';
import { createStudyItem } from '../../src/modules/study/edit-study-items.ts';
import type { StudyItemInput } from '../../src/modules/study/schemas.ts';
import type { User } from '../../src/modules/users/users.ts';
import { renderPdf } from '../../src/pdf/document.ts';
import { getSeedBatch } from './batches.ts';
import type { SeedUsers } from './users.ts';

type SampleStudyItem = StudyItemInput & { courseCode: string; text: string };

export async function seedLearning(context: Context, users: SeedUsers): Promise<void> {
  await seedStudyItems(context, users);
  await seedCourseTests(context, users);
  await seedOlympiads(context, users);
}

async function seedStudyItems(context: Context, { admin }: SeedUsers): Promise<void> {
  const file = await readFile(new URL('sample-study-items.csv', import.meta.url));
  for (const { courseCode, text, ...item } of parse<SampleStudyItem>(file, { columns: true })) {
    const pdf = await renderPdf(item, (document) => {
      document.font('bold').fontSize(24).text(item.title).moveDown();
      document.font('regular').fontSize(14).text(text);
    });
    const storedFile = { key: await context.fileStorage.save(pdf), size: pdf.length };
    await runInTransaction(context, async (transaction) => {
      const batch = courseCode ? await getSeedBatch(transaction, courseCode, 0) : undefined;
      await createStudyItem(
        transaction,
        admin,
        { ...item, enrolledOnlyCourseId: batch?.courseId },
        storedFile,
      );
    });
  }
}

/** 10:00 in India, `dayCount` days from today. */
function getMorningAfter({ clock }: DatabaseScope, dayCount: number): Date {
  return addMinutes(addDays(getStartOfDate(getToday(clock)), dayCount), 600);
}

async function seedTest(
  scope: DatabaseScope,
  author: User,
  input: Partial<TestInput> & Pick<TestInput, 'title' | 'opensAt'>,
): Promise<ManagedTest> {
  const { questions } = await importQuestions(
    await readFile(new URL('sample-questions.txt', import.meta.url)),
  );
  return createTest(scope, author, {
    batchId: null,
    olympiadId: null,
    durationMin: 10,
    passPercent: 60,
    closesAt: addMinutes(input.opensAt, 480),
    showAnswers: true,
    shuffleQuestions: false,
    isDraft: false,
    questions,
    ...input,
  });
}

/** The later a student is in `students`, the longer they take; from the tenth on, they sync late. */
async function seedAttempts(
  { database }: DatabaseScope,
  test: ManagedTest,
  students: User[],
): Promise<void> {
  for (const [studentIndex, { id: userId }] of students.entries()) {
    const attempt = await startAttempt(
      { database, clock: { now: () => test.opensAt } },
      userId,
      test.id,
    );
    const wrongCount = (studentIndex * studentIndex + 1) % 7;
    const answers = test.questions.map(({ correctIndex, options }, questionIndex) =>
      questionIndex < wrongCount ? (correctIndex + 1) % options.length : correctIndex,
    );
    await saveAnswers(
      { database, clock: { now: () => addMinutes(test.opensAt, 3 + studentIndex) } },
      {
        attemptId: attempt.id,
        userId,
        answers,
        revision: 1,
        shouldMerge: false,
        isSubmission: true,
      },
    );
  }
}

async function seedCourseTests(
  context: Context,
  { faculty, student, classmates }: SeedUsers,
): Promise<void> {
  const { id: batchId } = await runInTransaction(context, (transaction) =>
    getSeedBatch(transaction, 'AFF', 0),
  );
  const closedTest = await seedTest(context, faculty, {
    batchId,
    title: 'Entry assessment',
    opensAt: getMorningAfter(context, -2),
  });
  await seedAttempts(context, closedTest, [student, ...classmates.slice(0, 10)]);
  await seedTest(context, faculty, {
    batchId,
    title: 'Fire control on board',
    opensAt: getMorningAfter(context, -1),
    closesAt: getMorningAfter(context, 7),
  });
  await seedTest(context, faculty, {
    batchId,
    title: 'Exit examination',
    opensAt: getMorningAfter(context, 3),
    isDraft: true,
  });
}

async function seedOlympiad(
  context: Context,
  admin: User,
  { fee, opensAt }: { fee: number; opensAt: Date },
): Promise<{ olympiadId: string; test: ManagedTest }> {
  const edition = `Maritime Olympiad ${toDate(opensAt).slice(0, 4)}`;
  const { id: olympiadId } = await runInTransaction(context, (transaction) =>
    createOlympiad(transaction, admin.id, {
      edition,
      fee,
      regOpens: addDays(opensAt, -30),
      regCloses: addDays(opensAt, -2),
    }),
  );
  return {
    olympiadId,
    test: await seedTest(context, admin, { olympiadId, title: edition, opensAt, durationMin: 30 }),
  };
}

async function seedOlympiads(
  context: Context,
  { admin, student, classmates }: SeedUsers,
): Promise<void> {
  await seedOlympiad(context, admin, { fee: 19_900, opensAt: getMorningAfter(context, 20) });

  const { olympiadId, test } = await seedOlympiad(context, admin, {
    fee: 0,
    opensAt: getMorningAfter(context, 20 - 366),
  });
  const entrants = [student, ...classmates.slice(0, 8)];
  const registrationScope = { ...context, clock: { now: () => addDays(test.opensAt, -10) } };
  for (const { id: userId } of entrants) {
    await enterFreeOlympiad(registrationScope, { olympiadId, userId });
  }
  await seedAttempts(context, test, entrants);
  const publicationScope = { ...context, clock: { now: () => addDays(test.closesAt, 1) } };
  await runInTransaction(publicationScope, (transaction) =>
    publishRanks(transaction, admin, olympiadId),
  );
}
