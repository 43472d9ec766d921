import type { FileResponse } from '../../http/route.ts';
import { writeSpreadsheet } from '../../spreadsheets/write-spreadsheet.ts';
import type { Importer } from './run-import.ts';

/** The examples are on a sheet of their own, so that none is imported by mistake. */
export function writeTemplate(importer: Importer<unknown>): Promise<FileResponse> {
  const columns = Object.values(importer.columns);
  return writeSpreadsheet(`${importer.name}-template`, [
    { name: importer.name, headings: columns.map((column) => column.headings[0]), rows: [] },
    {
      name: 'examples',
      headings: ['Column', 'Required', 'Example'],
      rows: columns.map(({ headings, isRequired, example }) => [
        headings[0],
        isRequired ? 'Yes' : 'No',
        example,
      ]),
    },
  ]);
}
