import { z } from 'zod';
import type { ApiForm } from '@/hooks/useApiForm';
import type { ManagedTest } from '@/services/api/generated';
import { joinInstant, splitInstant } from '@/utils/dates';
import { createRequiredSchema, wholeNumberSchema } from '@/utils/fieldSchemas';

const DEFAULT_WINDOW_MS = 24 * 60 * 60 * 1000;

export const testDetailsSchema = z.object({
  title: createRequiredSchema('Enter a title'),
  durationMin: wholeNumberSchema,
  passPercent: wholeNumberSchema,
  opensAt: z.string(),
  closesAt: z.string(),
  showAnswers: z.boolean(),
  shuffleQuestions: z.boolean(),
});

type TestFields = z.input<typeof testDetailsSchema>;
export type TestForm = ApiForm<TestFields, z.output<typeof testDetailsSchema>>;

export function buildTestFields(test: ManagedTest | undefined): TestFields {
  const { date, time } = splitInstant(Date.now());
  const currentMinute = joinInstant(date, time);
  return {
    title: test?.title ?? '',
    durationMin: String(test?.durationMin ?? 30),
    passPercent: String(test?.passPercent ?? 50),
    opensAt: test?.opensAt ?? currentMinute,
    closesAt:
      test?.closesAt ?? new Date(Date.parse(currentMinute) + DEFAULT_WINDOW_MS).toISOString(),
    showAnswers: test?.showAnswers ?? false,
    shuffleQuestions: test?.shuffleQuestions ?? false,
  };
}
