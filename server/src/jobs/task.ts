import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { TransactionScope } from '../database/transaction.ts';

/** A side effect of a transaction. It is retried on failure, so `run` must be idempotent. */
export interface Task<Payload = unknown> {
  name: string;
  /** Payloads hold ids, never names or contacts. */
  payloadSchema: z.ZodType<Payload>;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Periodic work that finds what is due by Clock, such as a deadline. `run` must be idempotent. */
export interface Sweep {
  name: string;
  schedule: 'everyMinute' | 'daily';
  run(context: Context): Promise<void>;
}

/** The job exists only if `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: TransactionScope,
  task: Task<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json)`.execute(
    transaction.database,
  );
}
