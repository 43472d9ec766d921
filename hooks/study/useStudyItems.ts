import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  createStudyItem,
  deleteStudyItem,
  replaceStudyFile,
  updateStudyItem,
  type StudyItem,
  type StudyItemInput,
} from '@/services/api/generated';
import { listStudyItemsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { PickedFile } from '@/services/device/filePicker';
import { useScreenQuery } from '../useScreenQuery';
import { useUpload, type Upload } from '../useUpload';

type StudyUpload = StudyItemInput & { file: PickedFile };

export function useStudyItems(): UseQueryResult<StudyItem[]> {
  return useScreenQuery({ ...listStudyItemsOptions(), select: (page) => page.items });
}

/** Creates an item, or replaces the PDF of the item `itemId`. */
export function useStudyUpload(itemId: string | undefined): Upload<StudyUpload, StudyItem> {
  return useUpload({
    maxMegabytes: 10,
    send: ({ file: { formPart: file }, ...input }: StudyUpload, options) =>
      itemId
        ? replaceStudyFile({ ...options, path: { itemId }, body: { file } })
        : createStudyItem({ ...options, body: { ...input, file } }),
  });
}

export function useUpdateStudyItem(): UseMutationResult<
  unknown,
  Error,
  StudyItemInput & { itemId: string }
> {
  return useMutation({
    mutationFn: ({ itemId, ...body }) => updateStudyItem({ path: { itemId }, body }),
  });
}

export function useDeleteStudyItem(itemId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteStudyItem({ path: { itemId } }) });
}
