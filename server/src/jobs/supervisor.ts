import type { Runner, WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context.ts';
import {
  deleteFailedSweeps,
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  recoverAbandonedJobs,
  unlockPoolJobs,
} from './heartbeat.ts';
import { startJobRunner } from './runner.ts';

/** Keeps a job runner alive. A runner stops itself when an outage loses a job's outcome. */
export class JobSupervisor {
  readonly events: WorkerEvents = new EventEmitter();
  private runner: Runner | undefined;
  private poolId = '';
  private hasFailedFetch = false;
  private isStopped = false;

  constructor(
    private readonly context: Context,
    private readonly intervalMs = HEARTBEAT_INTERVAL_MS,
  ) {
    this.events.on('pool:create', ({ workerPool }) => (this.poolId = workerPool.id));
    this.events.on('worker:getJob:error', () => (this.hasFailedFetch = true));
    this.events.on('stop', () => {
      context.logger.info('The job runner stopped');
      this.runner = undefined;
    });
  }

  /** Rejects if the database is unreachable or not migrated. Later failures are retried. */
  async start(): Promise<void> {
    await this.runCycle();
    void this.repeatCycles();
  }

  /** Waits for the jobs in progress. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.runner?.stop();
  }

  private async repeatCycles(): Promise<void> {
    await sleep(this.intervalMs);
    while (!this.isStopped) {
      await this.runCycle().catch((error: unknown) =>
        this.context.logger.warn({ error }, 'Job supervision failed'),
      );
      await sleep(this.intervalMs);
    }
  }

  private async runCycle(): Promise<void> {
    this.runner ??= await startJobRunner(this.context, this.events);
    await recordHeartbeat(this.context, this.poolId);
    // A fetch whose response was lost has locked a job that no worker received.
    if (this.hasFailedFetch) {
      await unlockPoolJobs(this.context, this.poolId);
      this.hasFailedFetch = false;
    }
    await recoverAbandonedJobs(this.context);
    await deleteFailedSweeps(this.context);
  }
}
