import type { Context } from '../../src/context.ts';
import type { SeedUsers } from './users.ts';

export const seedFrontDesk: (context: Context, users: SeedUsers) => Promise<void> = async () =>
  undefined;
