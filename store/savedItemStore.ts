import { z } from 'zod';
import { create } from 'zustand';
import type { StudyItem } from '@/services/api/generated';
import { loadJson, saveJson } from '@/services/jsonStorage';

const STORAGE_KEY = 'saved-study-items';

const savedItemsSchema: z.ZodType<StudyItem[]> = z.array(
  z.object({
    id: z.string(),
    subject: z.string(),
    topic: z.string(),
    kind: z.enum(['note', 'paper']),
    title: z.string(),
    pdfPath: z.string(),
    fileSize: z.int(),
    enrolledOnlyCourseId: z.string().nullable(),
    enrolledOnlyCourseName: z.string().nullable(),
    isLocked: z.boolean(),
  }),
);

interface SavedItemState {
  /** The study items whose PDFs are on the phone, last opened first. */
  items: StudyItem[];
}

export const useSavedItemStore = create<SavedItemState>(() => ({ items: [] }));

export async function restoreSavedItems(): Promise<void> {
  useSavedItemStore.setState({ items: (await loadJson(STORAGE_KEY, savedItemsSchema)) ?? [] });
}

export function setSavedItems(items: StudyItem[]): Promise<void> {
  useSavedItemStore.setState({ items });
  return saveJson(STORAGE_KEY, items);
}
