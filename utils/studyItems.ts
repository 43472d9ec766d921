import { STUDY_KIND_LABELS } from '@/constants/studyLabels';
import type { StudyItem } from '@/services/api/generated';
import { formatFileSize } from './files';

/** Keeps the items whose title, topic or subject has every word of `searchText`. */
export function searchStudyItems(items: StudyItem[], searchText: string): StudyItem[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return items.filter(({ title, topic, subject }) => {
    const text = `${title} ${topic} ${subject}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

export function listDistinctValues(items: StudyItem[], field: 'subject' | 'topic'): string[] {
  return [...new Set(items.map((item) => item[field]))];
}

export function describeFile(item: StudyItem): string {
  return `${STUDY_KIND_LABELS[item.kind]} · ${formatFileSize(item.fileSize)}`;
}

export function describeLock(item: StudyItem): string {
  return `For students enrolled in ${item.enrolledOnlyCourseName}`;
}
