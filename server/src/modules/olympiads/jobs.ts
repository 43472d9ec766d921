import type { Task } from '../../jobs/task.ts';

export const olympiadTasks: Task[] = [];
