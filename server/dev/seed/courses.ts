import { readFile } from 'node:fs/promises';
import type { DatabaseScope } from '../../src/database/transaction.ts';
import {
  courseImporter,
  STARTER_CATALOGUE_URL,
} from '../../src/modules/imports/course-importer.ts';
import { runImport } from '../../src/modules/imports/run-import.ts';

export async function seedCourses(scope: DatabaseScope): Promise<void> {
  const bytes = await readFile(STARTER_CATALOGUE_URL);
  const { errors } = await runImport(scope, courseImporter, { bytes, actorId: null, mode: 'save' });
  if (errors.length > 0) {
    throw new Error(`The starter catalogue has invalid rows: ${JSON.stringify(errors)}`);
  }
}
