import { execFileSync } from 'node:child_process';
import { buildScratchDatabaseUrl, dropDatabase, prepareDatabase } from './databases.ts';

// A scratch database, so that the types reflect the migrations and nothing else.
const url = buildScratchDatabaseUrl('codegen');
await dropDatabase(url);
await prepareDatabase(url);
execFileSync(
  'kysely-codegen',
  [
    '--dialect=postgres',
    '--camel-case',
    '--date-parser=string',
    '--include-pattern=public.*',
    '--log-level=error',
    '--out-file=src/database/generated/tables.ts',
  ],
  { stdio: 'inherit', env: { ...process.env, DATABASE_URL: url } },
);
await dropDatabase(url);
