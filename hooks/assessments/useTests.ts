import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { startAttempt, type StudentTest, type StudentTestDetail } from '@/services/api/generated';
import {
  getTestOptions,
  listTestsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { addAttempt } from '@/store/attemptStore';
import { readPhoneClocks } from '@/utils/serverClock';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

const OPENING_POLL_INTERVAL_MS = 15_000;

export function useTests(): PagedQuery<StudentTest> {
  return usePagedQuery(listTestsInfiniteOptions());
}

export function useTest(testId: string): UseQueryResult<StudentTestDetail> {
  return useScreenQuery({
    ...getTestOptions({ path: { testId } }),
    refetchInterval: (query) => query.state.data?.state === 'upcoming' && OPENING_POLL_INTERVAL_MS,
  });
}

/** Starts or resumes the attempt, and puts it on the phone. */
export function useStartAttempt({
  id: testId,
  title,
}: StudentTest): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const phoneClocks = readPhoneClocks();
      const { data } = await startAttempt({ path: { testId } });
      const {
        id: attemptId,
        userId,
        deadlineAt,
        acceptsUntil,
        questions,
        answers,
        revision,
      } = data;
      const clock = { ...phoneClocks, serverTime: Date.parse(data.serverTime) };
      addAttempt({
        paper: { attemptId, userId, testId, title, deadlineAt, acceptsUntil, questions },
        progress: {
          answers,
          revision,
          savedRevision: revision,
          position: 0,
          isSubmitted: false,
          clock,
        },
      });
    },
    // A refusal means that the test on screen is out of date. A success needs no further request.
    onError: () => void queryClient.invalidateQueries(),
    meta: { skipInvalidation: true },
  });
}
