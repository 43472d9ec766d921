import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { defineRoute } from '../../../http/route.ts';
import { XLSX_MEDIA_TYPE } from '../../../spreadsheets/write-spreadsheet.ts';
import { testParamsSchema, type Question } from '../schemas.ts';
import { getManagedTest, listQuestionsWithKey } from '../tests.ts';
import { readAikenQuestions } from './aiken.ts';
import { importQuestions } from './import-questions.ts';
import { writeQuestionSheet } from './question-sheet.ts';
import { questionImportSchema, validateQuestions } from './validate-questions.ts';

const MAX_IMPORT_MEGABYTES = 2;

const TEMPLATE_QUESTION: Question = {
  text: 'What colour is the starboard sidelight?',
  options: ['Red', 'Green', 'White', 'Yellow'],
  correctIndex: 1,
};

const pastedTextSchema = z
  .string()
  .refine(
    (text) => Buffer.byteLength(text) <= MAX_IMPORT_MEGABYTES * 1024 * 1024,
    `Text too long (max ${MAX_IMPORT_MEGABYTES} MB)`,
  );

export const questionFileRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/faculty/question-imports',
      operationId: 'importQuestionFile',
      access: 'faculty',
      upload: { maxMegabytes: MAX_IMPORT_MEGABYTES },
      response: questionImportSchema,
    },
    async ({ file }) => importQuestions(await readFile(file.path)),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/faculty/question-imports/text',
      operationId: 'importQuestionText',
      access: 'faculty',
      body: z.object({ text: pastedTextSchema }),
      response: questionImportSchema,
    },
    async ({ body }) => validateQuestions(readAikenQuestions(body.text), 'Line'),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/faculty/question-template',
      operationId: 'getQuestionTemplate',
      access: 'faculty',
      produces: [XLSX_MEDIA_TYPE],
    },
    () => writeQuestionSheet('Question template', [TEMPLATE_QUESTION]),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/faculty/tests/{testId}/questions/export',
      operationId: 'exportQuestions',
      access: 'faculty',
      params: testParamsSchema,
      produces: [XLSX_MEDIA_TYPE],
    },
    async ({ context, user, params }) => {
      const test = await getManagedTest(context, user, params.testId);
      return writeQuestionSheet(`${test.title} questions`, listQuestionsWithKey(test));
    },
  ),
];
