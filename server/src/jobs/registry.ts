import { removeFilesTask } from '../files/remove-files.ts';
import { assessmentSweeps } from '../modules/assessments/jobs.ts';
import { authSweeps } from '../modules/auth/jobs.ts';
import { completeEnrolmentsTask } from '../modules/batch-management/change-batch-status.ts';
import { announceOffersSweep } from '../modules/broadcasts/announce-offers.ts';
import { deliverBroadcastTask } from '../modules/broadcasts/deliver-broadcast.ts';
import { certificateSweeps } from '../modules/certificates/jobs.ts';
import { balanceRemindersSweep } from '../modules/enrolments/balance-reminders.ts';
import { erasureSweeps } from '../modules/erasure/jobs.ts';
import { invariantSweeps } from '../modules/invariants/jobs.ts';
import { sendPushTask } from '../modules/notifications/push.ts';
import { issueCertificatesTask } from '../modules/olympiads/certificates.ts';
import { settlementSweeps } from '../modules/settlement/jobs.ts';
import type { Sweep, Task } from './task.ts';

export const tasks: Task[] = [
  removeFilesTask,
  sendPushTask,
  deliverBroadcastTask,
  completeEnrolmentsTask,
  issueCertificatesTask,
];

export const sweeps: Sweep[] = [
  ...settlementSweeps,
  announceOffersSweep,
  balanceRemindersSweep,
  ...authSweeps,
  ...certificateSweeps,
  ...erasureSweeps,
  ...assessmentSweeps,
  ...invariantSweeps,
];
