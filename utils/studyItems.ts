import { STUDY_KIND_LABELS } from '@/constants/learningLabels';
import type { StudyItem } from '@/services/api/generated';

const BYTES_PER_KILOBYTE = 1024;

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

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}

export function describeFile(item: StudyItem): string {
  return `${STUDY_KIND_LABELS[item.kind]} · ${formatFileSize(item.fileSize)}`;
}

export function describeLock(item: StudyItem): string {
  return `For students enrolled in ${item.enrolledOnlyCourseName}`;
}
