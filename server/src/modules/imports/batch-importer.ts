import { z } from 'zod';
import { buildAnyOf } from '../../database/any-of.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatDate, formatDateRange, getToday } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import {
  allowEmptyCell,
  dateCellSchema,
  rupeesCellSchema,
  timeCellSchema,
  wholeNumberCellSchema,
} from '../../spreadsheets/cell-schemas.ts';
import { formatBatchName, selectBatches, type Batch } from '../catalogue/batches.ts';
import { courseCodeSchema } from '../catalogue/course-input.ts';
import { listManagedCourses } from '../catalogue/courses.ts';
import { announceNewBatches } from '../catalogue/followers.ts';
import { batchInputSchema, type BatchInput } from '../catalogue/schemas.ts';
import { getCourseId } from './course-importer.ts';
import type { Cells, ImportColumns, Importer, PlannedRow } from './run-import.ts';

const MONTH_COUNT = 12;

const BATCH_COLUMNS: ImportColumns = {
  courseCode: { headings: ['Course code', 'Code'], isRequired: true, example: 'AFF' },
  startDate: { headings: ['Start date', 'Start', 'From'], isRequired: true, example: '05/03/2027' },
  endDate: { headings: ['End date', 'End', 'To'], isRequired: true, example: '9-Mar-27' },
  fee: {
    headings: ['Fee', 'Fees', 'Course fee', 'Fee Rs', 'Fee INR'],
    isRequired: true,
    example: '₹10,000',
  },
  capacity: { headings: ['Seats', 'Capacity'], isRequired: true, example: '24' },
  minPayment: {
    headings: [
      'Minimum payment',
      'Min payment',
      'Minimum payment Rs',
      'Minimum payment INR',
      'Advance',
    ],
    example: 'Rs. 3000/-',
  },
  reportingTime: { headings: ['Reporting time', 'Time'], example: '08:30' },
  venue: { headings: ['Venue'], example: 'Main campus' },
  joiningInstructions: {
    headings: ['Joining instructions', 'Instructions'],
    example: 'Bring your CDC.',
  },
};

const batchCellsSchema = z.object({
  courseCode: courseCodeSchema,
  startDate: dateCellSchema,
  endDate: dateCellSchema,
  fee: rupeesCellSchema,
  capacity: wholeNumberCellSchema,
  minPayment: allowEmptyCell(rupeesCellSchema).optional(),
  reportingTime: allowEmptyCell(timeCellSchema).optional(),
  venue: allowEmptyCell(z.string()).optional(),
  joiningInstructions: allowEmptyCell(z.string()).optional(),
});

type BatchRecord = Omit<BatchInput, 'facultyIds'>;

interface BatchIndex {
  today: string;
  courseIdsByCode: Map<string, string>;
  durationsByCode: Map<string, number>;
  storedByName: Map<string, Batch>;
}

async function loadBatchIndex(scope: DatabaseScope, rows: Cells[]): Promise<BatchIndex> {
  const startDates = rows.flatMap((cells) => dateCellSchema.safeParse(cells.startDate).data ?? []);
  const courses = await listManagedCourses(scope);
  const batches = await selectBatches(scope)
    .where('startDate', '=', buildAnyOf(startDates))
    .execute();
  return {
    today: getToday(scope.clock),
    courseIdsByCode: new Map(courses.map((course) => [course.code, course.id])),
    durationsByCode: new Map(courses.map((course) => [course.code, course.durationDays])),
    storedByName: new Map(batches.map((batch) => [formatBatchName(batch), batch])),
  };
}

function describeBatch(batch: BatchRecord): string {
  return [
    formatDateRange(batch.startDate, batch.endDate),
    `${formatRupees(batch.fee)} (minimum ${formatRupees(batch.minPayment)})`,
    `Seats: ${batch.capacity}`,
    batch.reportingTime && `${batch.reportingTime} IST`,
    batch.venue,
  ]
    .filter(Boolean)
    .join(' · ');
}

// 09/05 to 09/09, meant as 5 to 9 September, reads day first as four whole months.
function looksMonthFirst({ startDate, endDate }: BatchRecord, durationDays = 0): boolean {
  const startDay = Number(startDate.slice(8));
  const spansWholeMonths = startDate !== endDate && startDay === Number(endDate.slice(8));
  return spansWholeMonths && startDay <= MONTH_COUNT && durationDays <= MONTH_COUNT;
}

/** A batch is identified by its course and start date. An import never changes a stored one. */
function planBatch(
  { today, courseIdsByCode, durationsByCode, storedByName }: BatchIndex,
  cells: Cells,
): PlannedRow<BatchRecord> {
  const { courseCode, ...fields } = batchCellsSchema.parse(cells);
  const values = {
    ...fields,
    courseId: getCourseId(courseIdsByCode, courseCode),
    minPayment: fields.minPayment ?? fields.fee,
  };
  // Applies the rules that the editor has.
  batchInputSchema.parse({ ...values, facultyIds: [] });

  const name = formatBatchName({ courseCode, startDate: values.startDate });
  const row = { key: name, title: name, values, detail: describeBatch(values) };
  const stored = storedByName.get(name);
  if (stored) {
    const storedDetail = describeBatch(stored);
    const detail =
      storedDetail === row.detail
        ? storedDetail
        : `This row differs from the saved batch, which stays as ${storedDetail}. Edit it under Batches.`;
    return { ...row, detail, action: 'skip' };
  }
  if (values.startDate < today) {
    throw new BusinessRuleError(
      'start_date_passed',
      `Start date: ${formatDate(values.startDate)} has passed`,
    );
  }
  if (looksMonthFirst(values, durationsByCode.get(courseCode))) {
    throw new BusinessRuleError(
      'dates_month_first',
      `${formatDateRange(values.startDate, values.endDate)} is far longer than this course. Write the day first, as in 05/03/2027.`,
    );
  }
  return { ...row, action: 'create' };
}

async function saveBatches(transaction: TransactionScope, records: BatchRecord[]): Promise<void> {
  const inserted = await transaction.database
    .insertInto('batches')
    .values(records)
    .returning('id')
    .execute();
  const batchIds = inserted.map((batch) => batch.id);
  const batches = await selectBatches(transaction)
    .where('batches.id', 'in', batchIds)
    .orderBy('startDate')
    .execute();
  await announceNewBatches(transaction, batches);
}

export const batchImporter: Importer<BatchRecord> = {
  name: 'batches',
  columns: BATCH_COLUMNS,
  async createPlanner(scope, rows) {
    const index = await loadBatchIndex(scope, rows);
    return (cells) => planBatch(index, cells);
  },
  saveRecords: saveBatches,
};
