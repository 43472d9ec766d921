import { useCallback, useEffect } from 'react';
import type { StudyItem } from '@/services/api/generated';
import type { FileCache } from '@/services/device/fileCache';
import { setSavedItems, useSavedItemStore } from '@/store/savedItemStore';
import { useDevice } from '../useDevice';

const MAX_SAVED_ITEM_COUNT = 20;

/** Also deletes the PDFs that the new list no longer has. */
async function updateSavedItems(
  fileCache: FileCache,
  update: (items: StudyItem[]) => StudyItem[],
): Promise<void> {
  const previousItems = useSavedItemStore.getState().items;
  const items = update(previousItems);
  const evictedItems = previousItems.filter(
    ({ pdfPath }) => !items.some((item) => item.pdfPath === pdfPath),
  );
  await setSavedItems(items);
  await Promise.all(evictedItems.map((item) => fileCache.remove(item.pdfPath)));
}

export function useSavedItem(itemId: string): StudyItem | undefined {
  return useSavedItemStore((state) => state.items.find((item) => item.id === itemId));
}

/** Lists the saved items, and evicts those that `currentItems` shows to be deleted or locked. */
export function useSavedItems(currentItems: StudyItem[] | undefined): StudyItem[] {
  const { fileCache } = useDevice();
  const savedItems = useSavedItemStore((state) => state.items);
  useEffect(() => {
    function isReadable({ id }: StudyItem): boolean {
      return currentItems?.some((item) => item.id === id && !item.isLocked) ?? true;
    }
    if (!savedItems.every(isReadable)) {
      void updateSavedItems(fileCache, (items) => items.filter(isReadable));
    }
  }, [fileCache, currentItems, savedItems]);
  return savedItems;
}

/** Returns the function to call once the PDF of `item` is on the phone. */
export function useRecordOpening(item: StudyItem): () => void {
  const { fileCache } = useDevice();
  return useCallback(() => {
    void updateSavedItems(fileCache, (items) =>
      [item, ...items.filter(({ id }) => id !== item.id)].slice(0, MAX_SAVED_ITEM_COUNT),
    );
  }, [fileCache, item]);
}
