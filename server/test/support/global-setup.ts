import { buildScratchDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/databases.ts';

export default async function createTemplateDatabase(project) {
  const templateUrl = buildScratchDatabaseUrl(`template_${process.pid}`);
  await dropDatabase(templateUrl);
  await prepareDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
