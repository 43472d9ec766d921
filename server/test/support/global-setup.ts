import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildScratchDatabaseUrl,
  dropDatabase,
  listCloneUrls,
  prepareDatabase,
} from '../../dev/databases.ts';

export default async function createTemplateDatabase(project) {
  const templateUrl = buildScratchDatabaseUrl(`template_${process.pid}`);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'fairlead-test-'));

  async function dropDatabases() {
    for (const url of [templateUrl, ...(await listCloneUrls(templateUrl))]) {
      await dropDatabase(url, { isForced: true });
    }
  }

  await dropDatabases();
  await prepareDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  project.provide('temporaryDirectory', temporaryDirectory);
  return async () => {
    await dropDatabases();
    await rm(temporaryDirectory, { recursive: true });
  };
}
