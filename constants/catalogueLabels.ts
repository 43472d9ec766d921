import type { CourseCategory } from '@/services/api/generated';

export const CATEGORY_LABELS: Record<CourseCategory, string> = {
  basic: 'Basic STCW',
  advanced: 'Advanced STCW',
  tanker: 'Tanker',
  simulator: 'Simulator',
  competency: 'Competency',
  refresher: 'Refresher and revalidation',
};
