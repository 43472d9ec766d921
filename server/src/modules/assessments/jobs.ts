import type { Sweep } from '../../jobs/task.ts';

export const assessmentSweeps: Sweep[] = [];
