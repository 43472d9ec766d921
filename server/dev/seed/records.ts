import type { Context } from '../../src/context.ts';
import type { SeedUsers } from './users.ts';

export const seedRecords: (context: Context, users: SeedUsers) => Promise<void> = async () =>
  undefined;
