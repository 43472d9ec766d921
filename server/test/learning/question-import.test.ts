import { describe, expect, it } from 'vitest';
import { writeSpreadsheet } from '../../src/spreadsheets/write-spreadsheet.ts';
import { createCourseTest, downloadFile } from '../support/assessments.ts';
import { createFaculty } from '../support/factories.ts';

const HEADER = 'Question,Option A,Option B,Option C,Answer\n';
const CSV = `${HEADER}Port light?,Red,Green,,A\n1.5 miles is?,Near,Far,Abeam,B\n`;
const AIKEN =
  'Port light?\nA. Red\nB. Green\nANSWER: A\n\n1.5 miles is?\nA. Near\nB. Far\nC. Abeam\nANSWER: B\n';
const NUMBERED_AIKEN = `1. ${AIKEN.replace('1.5', 'Q2) 1.5')}`;
const EXPECTED_QUESTIONS = [
  { text: 'Port light?', options: ['Red', 'Green'], correctIndex: 0 },
  { text: '1.5 miles is?', options: ['Near', 'Far', 'Abeam'], correctIndex: 1 },
];

async function importFile(content) {
  const faculty = await createFaculty();
  const response = await faculty.api
    .post('/faculty/question-imports')
    .attach('file', Buffer.from(content), 'questions');
  return response.body;
}

it.each([
  ['clean CSV', CSV],
  ['CSV with a byte-order mark', `\uFEFF${CSV}`],
  ['CSV with semicolons', CSV.replaceAll(',', ';')],
  ['CSV with CRLF', CSV.replaceAll('\n', '\r\n')],
  ['CSV with an upper-case header', CSV.replace(HEADER, HEADER.toUpperCase())],
  ['CSV with empty rows', CSV.replaceAll('\n', '\n,,,,\n\n')],
  ['CSV with a title row', `Lights quiz\n${CSV}`],
  ['CSV with numbered questions', CSV.replace('Port', '1. Port').replace('1.5', '2. 1.5')],
  ['CSV with decorated answers', CSV.replace(',A\n', ',(a)\n').replace(',B\n', ',Option B\n')],
  ['clean Aiken text', AIKEN],
  ['Aiken text with a byte-order mark and CRLF', `\uFEFF${AIKEN.replaceAll('\n', '\r\n')}`],
  ['Aiken text with numbered questions', NUMBERED_AIKEN],
  ['Aiken text with (a) and b)', AIKEN.replaceAll('A. ', '(a) ').replaceAll('B. ', 'b)')],
  [
    'Aiken text with Ans',
    AIKEN.replace('ANSWER: A', 'Ans. (a) Red').replace('ANSWER: B', 'Ans: b'),
  ],
  ['Aiken text with no empty lines', AIKEN.replace('\n\n', '\n')],
  ['Aiken text with no-break spaces', AIKEN.replaceAll(' ', '\u00A0')],
  ['double-spaced Aiken text', AIKEN.replaceAll('\n', '\n\n')],
  ['Aiken text under a title', `Lights quiz\n\n${AIKEN}`],
  ['numbered Aiken text directly under a title', `Lights quiz\n${NUMBERED_AIKEN}`],
])('imports %s', async (_, content) => {
  expect(await importFile(content)).toEqual({ questions: EXPECTED_QUESTIONS, errors: [] });
});

it('imports pasted text', async () => {
  const faculty = await createFaculty();

  const { body } = await faculty.api.post('/faculty/question-imports/text').send({ text: AIKEN });

  expect(body.questions).toEqual(EXPECTED_QUESTIONS);
});

it.each([
  'A.I.S. means?',
  'Answer the following: why?',
  'Consider:\n1. Foam\n2. Water\nWhich cools?',
])('keeps the stem %j whole', async (text) => {
  expect((await importFile(`${text}\nA. One\nB. Two\nAns: b`)).questions).toMatchObject([{ text }]);
});

it('reads back an exported question with a newline, a comma and a quote', async () => {
  const questions = [
    { text: 'Say "Mayday",\nthen?', options: ['=1+1', '007', '50%'], correctIndex: 2 },
  ];
  const { faculty, test } = await createCourseTest({ questions });

  const file = await downloadFile(faculty, `/faculty/tests/${test.id}/questions/export`);

  expect(await importFile(file)).toEqual({ questions, errors: [] });
});

it('imports its own template', async () => {
  const template = await downloadFile(await createFaculty(), '/faculty/question-template');

  expect(await importFile(template)).toMatchObject({
    questions: [{ correctIndex: 1 }],
    errors: [],
  });
});

describe('errors', () => {
  it.each([
    ['Why?,Yes,No,,', 'The answer is missing'],
    ['Why?,Yes,No,,C', 'The answer "C" is not'],
    ['Why?,Yes,No,,2', 'The answer "2" is not'],
    ['Why?,Yes,No,,A or B', 'The answer "A or B" is not'],
    ['Why?,Yes,No,,A. No', 'The answer "A. No" is not'],
    ['Why?,Yes,,No,A', 'Fill this in (Option B)'],
    [',Yes,No,,A', 'Fill this in (Question)'],
    ['Why?,Yes,,,A', 'Give at least 2 options'],
  ])('names the row of %s and keeps the other questions', async (row, message) => {
    expect(await importFile(`${CSV}${row}\n`)).toEqual({
      questions: EXPECTED_QUESTIONS,
      errors: [{ row: 4, message: expect.stringContaining(`Row 4: ${message}`) }],
    });
  });

  it.each([
    ['Why?\nA. Yes\nB. No', 'The answer is missing'],
    ['Why?\nA. Yes\nC. No\nAns: A', 'Letter the options in order'],
    ['Why?\nA. Yes\nB. No\nHow?\nAns: A', 'The answer is missing'],
    ['Why?\nAns: A', '"Why?" has no options'],
    ['Why?', '"Why?" has no options'],
  ])('names the line of %j and keeps the other questions', async (text, message) => {
    expect(await importFile(`${text}\n\n${AIKEN}`)).toEqual({
      questions: EXPECTED_QUESTIONS,
      errors: [{ row: 1, message: expect.stringContaining(`Line 1: ${message}`) }],
    });
  });

  it('refuses a workbook with questions on two sheets', async () => {
    const sheets = ['Deck', 'Engine'].map((name) => ({
      name,
      headings: HEADER.trim().split(','),
      rows: [['Why?', 'Yes', 'No', '', 'A']],
    }));
    const { content } = await writeSpreadsheet('questions', sheets);

    expect((await importFile(content)).code).toBe('several_sheets');
  });

  it('accepts 1,000 questions', async () => {
    expect((await importFile(AIKEN.repeat(500))).questions).toHaveLength(1000);
  });

  it.each([
    ['A test can have at most 1,000 questions', HEADER + 'Why?,Yes,No,,A\n'.repeat(1001)],
    ['File too large (max 2 MB)', 'x'.repeat(2 * 1024 * 1024 + 1)],
    ['The file has no column headed "Answer"', 'Question,Option A,Option B\nWhy?,Yes,No'],
    ['We found no questions to import', HEADER],
  ])('refuses a file with: %s', async (message, content) => {
    expect((await importFile(content)).message).toBe(message);
  });
});
