import type { Sweep } from '../../jobs/task.ts';
import { closeExpiredAttempts } from './attempts/deadlines.ts';

export const assessmentSweeps: Sweep[] = [
  {
    name: 'close_attempts',
    schedule: 'everyMinute',
    run: (context) => closeExpiredAttempts(context),
  },
];
