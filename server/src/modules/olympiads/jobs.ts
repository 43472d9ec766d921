import type { Task } from '../../jobs/task.ts';
import { issueCertificatesTask } from './certificates.ts';

export const olympiadTasks: Task[] = [issueCertificatesTask];
