import { removeFilesTask } from '../files/remove-files.ts';
import { authSweeps } from '../modules/auth/jobs.ts';
import { invariantSweeps } from '../modules/invariants/jobs.ts';
import { settlementSweeps } from '../modules/settlement/jobs.ts';
import type { Sweep, Task } from './task.ts';

export const tasks: Task[] = [removeFilesTask];

export const sweeps: Sweep[] = [...settlementSweeps, ...authSweeps, ...invariantSweeps];
