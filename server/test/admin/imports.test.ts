import { beforeEach, describe, expect, it } from 'vitest';
import { writeSpreadsheet } from '../../src/spreadsheets/write-spreadsheet.ts';
import { runCli } from '../support/cli.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { createAdmin, createCourse, createStudent } from '../support/factories.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';

const COURSE_HEADER = 'Code,Name,Category,Duration days';
const BATCH_HEADER = 'Course code;Start date;End date;Fee;Seats';
const BATCH_ROW = 'aff;05/03/2027;09/03/2027;5000;24';

async function importFile(kind, content, mode = 'save') {
  const admin = await createAdmin();
  const response = await admin.api
    .post(`/admin/imports/${kind}`)
    .field('mode', mode)
    .attach('file', Buffer.from(content), 'import');
  return response.body;
}

function importBatches(rows, mode) {
  return importFile('batches', [BATCH_HEADER, ...rows].join('\n'), mode);
}

describe('course import', () => {
  it('loads the starter catalogue from the command line, and skips it the second time', async () => {
    await runCli('import-courses');

    const { stdout } = await runCli('import-courses');

    expect(stdout.match(/^skip/gm)).toHaveLength(42);
  });

  it('keeps the stored value of a column that the file lacks', async () => {
    await createCourse({
      code: 'AFF',
      eligibility: 'Six months at sea.',
      validityYears: 5,
      active: false,
    });

    await importFile('courses', `${COURSE_HEADER}\naff,Fire Fighting,Advanced STCW,6`);

    expect(await listRows('courses')).toMatchObject([
      { durationDays: 6, eligibility: 'Six months at sea.', validityYears: 5, active: false },
    ]);
  });

  it('resolves a prerequisite that comes later in the file', async () => {
    await importFile(
      'courses',
      `${COURSE_HEADER},Prerequisites\nAFF,Fire,advanced,5,bst\nBST,Safety,basic,12,`,
    );

    const [basic] = await listRows('courses', { code: 'BST' });
    expect(await listRows('courseRelations')).toMatchObject([{ relatedCourseId: basic.id }]);
  });

  it('names the row and column of an error, and saves nothing', async () => {
    const { errors } = await importFile(
      'courses',
      `${COURSE_HEADER}\nBST,Safety,basic,12\nAFF,Fire,advanced,five`,
    );

    expect(errors).toEqual([
      { rowNumber: 3, message: 'Duration days: Cannot read "five". Write a whole number.' },
    ]);
    expect(await listRows('courses')).toEqual([]);
  });
});

describe('batch import', () => {
  beforeEach(async () => {
    await createCourse({ code: 'AFF' });
  });

  it.each(['05/03/2027', '5-Mar-27', '2027-03-05', '5.3.27', '5th March 2027', 'Mar 5, 2027'])(
    'reads %s as 5 March 2027',
    async (date) => {
      await importBatches([`AFF;${date};09/03/2027;5000;24`]);

      expect(await listRows('batches')).toMatchObject([{ startDate: '2027-03-05' }]);
    },
  );

  it.each([
    ['₹1,25,000', 12_500_000],
    ['Rs. 5000/-', 500_000],
    ['INR 4,999.50', 499_950],
  ])('reads the fee %s', async (text, fee) => {
    await importBatches([`AFF;05/03/2027;09/03/2027;${text};24`]);

    expect(await listRows('batches')).toMatchObject([{ fee }]);
  });

  it.each([
    ['AFF;03/25/2027;26/03/2027;5000;24', 'Start date: Cannot read "03/25/2027"'],
    ['AFF;30/02/2027;26/03/2027;5000;24', 'Start date: Cannot read "30/02/2027"'],
    ['AFF;27-03-05;27-03-09;5000;24', '27 Mar 2005 has passed'],
    ['AFF;09/05/2027;09/09/2027;5000;24', '9 May 2027 to 9 Sep 2027 is far longer'],
    ['AFF;06/03/2027;09/03/2027;5.000;24', 'Fee: Cannot read "5.000"'],
    ['AFF;06/03/2027;04/03/2027;5000;24', 'cannot be before the start date'],
    ['XYZ;06/03/2027;09/03/2027;5000;24', 'No course has the code XYZ'],
    [BATCH_ROW, 'is also in row 2'],
  ])('refuses the row %s', async (row, expectedMessage) => {
    expect(await importBatches([BATCH_ROW, row])).toMatchObject({
      isSaved: false,
      errors: [{ rowNumber: 3, message: expect.stringContaining(expectedMessage) }],
    });
  });

  it('accepts whole months for a long course', async () => {
    await createCourse({ code: 'MATE', durationDays: 120 });

    expect(await importBatches(['MATE;01/05/2027;01/09/2027;5000;24'])).toMatchObject({
      isSaved: true,
    });
  });

  it('spells out dates in the preview and saves nothing', async () => {
    const { rows } = await importBatches([BATCH_ROW], 'preview');

    expect(rows[0].detail).toContain('5 Mar 2027 to 9 Mar 2027');
    expect(await listRows('batches')).toEqual([]);
  });

  it('reads an .xlsx file', async () => {
    const { content } = await writeSpreadsheet('batches', [
      {
        name: 'March',
        headings: BATCH_HEADER.split(';'),
        rows: [['AFF', '5-Mar-27', '9-Mar-27', 5000, 24]],
      },
    ]);

    await importFile('batches', content);

    expect(await listRows('batches')).toMatchObject([{ fee: 500_000, capacity: 24 }]);
  });

  it('adds no duplicate when a file is imported twice at once', async () => {
    await runOverlapping('lock table batches in exclusive mode', [
      () => importBatches([BATCH_ROW]),
      () => importBatches([BATCH_ROW]),
    ]);

    expect(await listRows('batches')).toHaveLength(1);
  });

  it('says when a skipped row differs from the saved batch', async () => {
    await importBatches([BATCH_ROW]);

    const { rows } = await importBatches([BATCH_ROW.replace('5000', '6000')]);

    expect(rows).toMatchObject([{ action: 'skip', detail: expect.stringContaining('differs') }]);
  });

  it('sends a follower one notice for several batches', async () => {
    const [follower, [course]] = [await createStudent(), await listRows('courses')];
    await follower.api.put(`/courses/${course.id}/follow`);

    await importBatches([BATCH_ROW, 'AFF;05/04/2027;09/04/2027;5000;24']);

    expect(await listNotificationTitles(follower)).toEqual(['2 new AFF batches']);
  });

  it('refuses more than 2,000 rows', async () => {
    expect(await importBatches(Array(2001).fill(BATCH_ROW))).toMatchObject({
      code: 'too_many_rows',
    });
  });
});

it.each(['courses', 'batches'])(
  'recognises the headings of the empty %s template',
  async (kind) => {
    const admin = await createAdmin();
    const template = await admin.api.get(`/admin/imports/${kind}/template`).responseType('blob');

    expect(await importFile(kind, template.body)).toMatchObject({ code: 'no_rows' });
  },
);
