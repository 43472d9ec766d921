import { z } from 'zod';
import { createRequiredSchema } from '@/utils/fieldSchemas';
import { MAX_OPTION_LENGTH, MAX_QUESTION_LENGTH } from '@/utils/questions';

const MIN_OPTION_COUNT = 2;

/** Empty options at the end are unused. Any other empty option is an error. */
export const questionSchema = z
  .object({
    text: createRequiredSchema('Enter the question').max(
      MAX_QUESTION_LENGTH,
      `Use at most ${MAX_QUESTION_LENGTH} characters`,
    ),
    options: z.array(
      z.string().trim().max(MAX_OPTION_LENGTH, `Use at most ${MAX_OPTION_LENGTH} characters`),
    ),
    correctIndex: createRequiredSchema('Choose the correct option'),
  })
  .superRefine(({ options, correctIndex }, context) => {
    options.forEach((option, index) => {
      const isRequired =
        index < MIN_OPTION_COUNT ||
        index <= Number(correctIndex) ||
        options.slice(index).some(Boolean);
      if (isRequired && option === '') {
        context.addIssue({
          code: 'custom',
          path: ['options', index],
          message: 'Enter this option',
        });
      }
    });
  })
  .transform(({ text, options, correctIndex }) => ({
    text,
    options: options.filter(Boolean),
    correctIndex: Number(correctIndex),
  }));
