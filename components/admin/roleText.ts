import type { Role } from '@/services/api/generated';

export const ROLE_LABELS: Record<Role, string> = {
  student: 'Student',
  faculty: 'Faculty',
  admin: 'Admin',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  student: 'No staff access.',
  faculty: 'Sets tests for the batches they teach.',
  admin: 'Runs the office: students, money and staff.',
};
