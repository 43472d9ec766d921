import { removeFilesTask } from '../files/remove-files.ts';
import { authSweeps } from '../modules/auth/jobs.ts';
import { invariantSweeps } from '../modules/invariants/jobs.ts';
import { settlementSweeps } from '../modules/settlement/jobs.ts';
import { certificateSweeps } from '../modules/certificates/jobs.ts';
import { erasureSweeps } from '../modules/erasure/jobs.ts';
import { assessmentSweeps } from '../modules/assessments/jobs.ts';
import { olympiadTasks } from '../modules/olympiads/jobs.ts';
import type { Sweep, Task } from './task.ts';

export const tasks: Task[] = [removeFilesTask, ...olympiadTasks];

export const sweeps: Sweep[] = [
  ...settlementSweeps,
  ...authSweeps,
  ...certificateSweeps,
  ...erasureSweeps,
  ...assessmentSweeps,
  ...invariantSweeps,
];
