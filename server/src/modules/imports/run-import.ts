import { ZodError } from 'zod';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import {
  readSpreadsheet,
  type SpreadsheetColumn,
  type SpreadsheetRow,
} from '../../spreadsheets/read-spreadsheet.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { ImportMode, ImportResult, RowError, RowPreview } from './schemas.ts';

const MAX_ROW_COUNT = 2000;

export type ImportColumns = Record<string, SpreadsheetColumn & { example: string }>;
export type Cells = SpreadsheetRow<string>['cells'];

export interface PlannedRow<Values> extends Omit<RowPreview, 'rowNumber'> {
  /** Identifies the record. Two rows of a file cannot share it. */
  key: string;
  values: Values;
}

/** Throws a ZodError or a BusinessRuleError for a row that cannot be imported. */
type RowPlanner<Values> = (cells: Cells) => PlannedRow<Values>;

export interface Importer<Values> {
  name: string;
  columns: ImportColumns;
  /** Loads the stored records that `rows` can refer to, so that no row needs a query. */
  createPlanner(scope: DatabaseScope, rows: Cells[]): Promise<RowPlanner<Values>>;
  saveRecords(transaction: TransactionScope, records: Values[]): Promise<void>;
}

interface ImportRequest {
  bytes: Buffer;
  actorId: string | null;
  mode: ImportMode;
}

/** Saves every row, or none if any row has an error. */
export async function runImport<Values>(
  scope: DatabaseScope,
  importer: Importer<Values>,
  { bytes, actorId, mode }: ImportRequest,
): Promise<ImportResult> {
  const fileRows = await readSpreadsheet(bytes, importer.columns);
  assertRowCount(fileRows.length);

  return runInTransaction(scope, async (transaction) => {
    // Without this lock, two uploads of one file would both find its rows to be new.
    await acquireAdvisoryLock(transaction, 'catalogue_import');
    const planRow = await importer.createPlanner(
      transaction,
      fileRows.map((row) => row.cells),
    );
    const { rows, errors } = planRows(fileRows, planRow, importer.columns);

    const isSaved = mode === 'save' && errors.length === 0;
    const records = rows.filter((row) => row.action !== 'skip').map((row) => row.values);
    if (isSaved && records.length > 0) {
      await importer.saveRecords(transaction, records);
      await recordAuditEvent(transaction, {
        actorId,
        action: `${importer.name}.imported`,
        summary: `Imported ${importer.name} from a spreadsheet: ${records.length} saved`,
      });
    }
    return { isSaved, rows, errors };
  });
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw new BusinessRuleError('no_rows', 'The file has no rows under its headings');
  }
  if (rowCount > MAX_ROW_COUNT) {
    throw new BusinessRuleError(
      'too_many_rows',
      `The file has ${rowCount} rows. Import at most ${MAX_ROW_COUNT} at a time.`,
    );
  }
}

function planRows<Values>(
  fileRows: SpreadsheetRow<string>[],
  planRow: RowPlanner<Values>,
  columns: ImportColumns,
): { rows: (PlannedRow<Values> & RowPreview)[]; errors: RowError[] } {
  const rowsByKey = new Map<string, PlannedRow<Values> & RowPreview>();
  const errors: RowError[] = [];
  for (const { rowNumber, cells } of fileRows) {
    try {
      const row = planRow(cells);
      const earlierRow = rowsByKey.get(row.key);
      if (earlierRow) {
        errors.push({ rowNumber, message: `${row.key} is also in row ${earlierRow.rowNumber}` });
      } else {
        rowsByKey.set(row.key, { ...row, rowNumber });
      }
    } catch (error) {
      errors.push({ rowNumber, message: describeRowError(error, columns) });
    }
  }
  return { rows: [...rowsByKey.values()], errors };
}

function describeRowError(error: unknown, columns: ImportColumns): string {
  if (error instanceof BusinessRuleError) {
    return error.message;
  }
  if (!(error instanceof ZodError)) {
    throw error;
  }
  return Object.entries(columns)
    .flatMap(([key, { headings }]) => {
      const issue = error.issues.find(({ path }) => path[0] === key);
      return issue ? `${headings[0]}: ${issue.message}` : [];
    })
    .join('\n');
}
