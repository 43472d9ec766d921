import { readFile } from 'node:fs/promises';
import { InvalidInputError } from '../errors.ts';
import { courseImporter, STARTER_CATALOGUE_URL } from '../modules/imports/course-importer.ts';
import { runImport } from '../modules/imports/run-import.ts';
import { runCommand } from './command.ts';

await runCommand(async (scope) => {
  const filePath = process.argv[2] ?? STARTER_CATALOGUE_URL;
  const bytes = await readFile(filePath).catch((error: Error) => {
    throw new InvalidInputError(
      `${error.message}\nUsage: npm run import-courses -- [file.xlsx or file.csv]`,
    );
  });
  const { rows, errors } = await runImport(scope, courseImporter, {
    bytes,
    actorId: null,
    mode: 'save',
  });
  if (errors.length > 0) {
    const lines = errors.map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`);
    throw new InvalidInputError([...lines, 'Nothing was imported'].join('\n'));
  }
  for (const { action, title } of rows) {
    console.log(`${action.padEnd(6)} ${title}`);
  }
});
