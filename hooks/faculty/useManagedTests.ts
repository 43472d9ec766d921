import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  copyTest,
  createTest,
  deleteTest,
  importQuestionFile,
  importQuestionText,
  updateTest,
  type ManagedTest,
  type QuestionImport,
  type TestInput,
} from '@/services/api/generated';
import { getManagedTestOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { PickedFile } from '@/services/device/filePicker';
import { useScreenQuery } from '../useScreenQuery';
import { useUpload, type Upload } from '../useUpload';

export function useManagedTest(testId: string): UseQueryResult<ManagedTest> {
  return useScreenQuery(getManagedTestOptions({ path: { testId } }));
}

/** Creates a test when `testId` is undefined. */
export function useSaveTest(
  testId: string | undefined,
): UseMutationResult<unknown, Error, TestInput> {
  return useMutation({
    mutationFn: (body: TestInput) =>
      testId ? updateTest({ path: { testId }, body }) : createTest({ body }),
  });
}

/** The mutation's variable is the id of the batch that receives the copy. */
export function useCopyTest(
  testId: string,
): UseMutationResult<{ data: ManagedTest }, Error, string> {
  return useMutation({
    mutationFn: (batchId: string) => copyTest({ path: { testId }, body: { batchId } }),
  });
}

export function useDeleteTest(testId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteTest({ path: { testId } }) });
}

export function useQuestionFileImport(
  onSuccess: (result: QuestionImport) => void,
): Upload<{ file: PickedFile }, QuestionImport> {
  return useUpload({
    maxMegabytes: 2,
    send: ({ file }, options) => importQuestionFile({ ...options, body: { file: file.formPart } }),
    onSuccess,
  });
}

export function useQuestionTextImport(): UseMutationResult<
  { data: QuestionImport },
  Error,
  string
> {
  return useMutation({
    mutationFn: (text: string) => importQuestionText({ body: { text } }),
    meta: { skipInvalidation: true },
  });
}
