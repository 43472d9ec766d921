import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Context } from '../context.ts';
import { sweeps, tasks } from './registry.ts';
import type { Sweep } from './task.ts';

const JOB_CONCURRENCY = 3;
const HOUR_MS = 60 * 60 * 1000;

const SCHEDULES = {
  everyMinute: { match: '* * * * *', options: { maxAttempts: 1, backfillPeriod: 0 } },
  // 03:30 UTC is 09:00 in India. A run missed during downtime is made up on start.
  daily: { match: '30 3 * * *', options: { maxAttempts: 10, backfillPeriod: 12 * HOUR_MS } },
} satisfies Record<Sweep['schedule'], object>;

export function buildRunnerOptions(context: Context): RunnerOptions {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = (payload) => task.run(context, task.payloadSchema.parse(payload));
  }
  for (const sweep of sweeps) {
    taskList[sweep.name] = () => sweep.run(context);
  }
  const logger = new Logger(() => (level, message, metadata) => {
    if (level === 'error') {
      context.logger.error({ error: metadata?.error ?? new Error(message) }, 'Job failed');
    }
  });
  return { pgPool: context.pool, taskList, logger, noHandleSignals: true };
}

export function startJobRunner(context: Context, events: WorkerEvents): Promise<Runner> {
  return run({
    ...buildRunnerOptions(context),
    events,
    concurrency: JOB_CONCURRENCY,
    // Without batching, a failure to record a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(
      sweeps.map((sweep) => ({ task: sweep.name, ...SCHEDULES[sweep.schedule] })),
    ),
  });
}
