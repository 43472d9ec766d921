import { z } from 'zod';
import { runInTransaction } from '../database/transaction.ts';
import { InvalidInputError } from '../errors.ts';
import { emailSchema } from '../modules/users/contacts.ts';
import { fullNameSchema } from '../modules/users/schemas.ts';
import { createAdmin } from '../modules/users/staff-roles.ts';
import { runCommand } from './command.ts';

const USAGE = 'Usage: npm run create-admin -- <email> <full name>';

const argumentsSchema = z.object({ email: emailSchema, fullName: fullNameSchema });

await runCommand(async (scope) => {
  const [email = '', ...nameParts] = process.argv.slice(2);
  const { data: admin, error } = argumentsSchema.safeParse({
    email,
    fullName: nameParts.join(' '),
  });
  if (error) {
    throw new InvalidInputError(`${z.prettifyError(error)}\n${USAGE}`);
  }
  await runInTransaction(scope, (transaction) => createAdmin(transaction, admin));
  console.log(`${admin.email} is an admin and can sign in to the app with an emailed code`);
});
