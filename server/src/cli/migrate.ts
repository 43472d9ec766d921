import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from './command.ts';

await runCommand(async (connection) => {
  const names = await migrateDatabase(connection);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
