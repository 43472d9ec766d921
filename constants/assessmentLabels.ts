import type {
  ManagedTestState,
  OlympiadPhase,
  ResultStatus,
  StudentTestState,
} from '@/services/api/generated';
import type { StatusLabel } from './theme';

export const STUDENT_TEST_LABELS: Record<StudentTestState, StatusLabel> = {
  upcoming: { label: 'Upcoming', tone: 'neutral' },
  open: { label: 'Open', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'warning' },
  submitted: { label: 'Submitted', tone: 'success' },
  missed: { label: 'Missed', tone: 'neutral' },
};

export const MANAGED_TEST_LABELS: Record<ManagedTestState, StatusLabel> = {
  draft: { label: 'Draft', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const RESULT_STATUS_LABELS: Record<ResultStatus, StatusLabel> = {
  not_started: { label: 'Not started', tone: 'neutral' },
  absent: { label: 'Absent', tone: 'neutral' },
  in_progress: STUDENT_TEST_LABELS.in_progress,
  submitted: STUDENT_TEST_LABELS.submitted,
};

export const OLYMPIAD_PHASE_LABELS: Record<OlympiadPhase, StatusLabel> = {
  announced: { label: 'Announced', tone: 'neutral' },
  registration: { label: 'Registration open', tone: 'info' },
  awaiting_test: { label: 'Registration closed', tone: 'neutral' },
  live: { label: 'Live', tone: 'success' },
  awaiting_results: { label: 'Results to publish', tone: 'warning' },
  results: { label: 'Results published', tone: 'success' },
};
