import type { StudyItemKind } from '@/services/api/generated';

export const STUDY_KIND_LABELS: Record<StudyItemKind, string> = {
  note: 'Notes',
  paper: 'Question paper',
};
