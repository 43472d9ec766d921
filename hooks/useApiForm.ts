import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { AppError, getErrorMessage } from '@/services/errors';

interface ApiFormOptions<Fields extends FieldValues, Values> {
  schema: z.ZodType<Values, Fields>;
  defaultValues: DefaultValues<NoInfer<Fields>>;
  onSubmit: (values: Values) => Promise<unknown>;
}

export interface ApiForm<Fields extends FieldValues, Values> extends UseFormReturn<
  Fields,
  unknown,
  Values
> {
  submit: () => void;
  /** A failure that belongs to no single field. */
  submitError: string | undefined;
}

function isFieldPath<Fields extends FieldValues>(
  fields: Fields,
  path: string,
): path is FieldPath<Fields> {
  return get(fields, path) !== undefined;
}

/** A form whose failed submission keeps the input and shows the server's errors by field. */
export function useApiForm<Fields extends FieldValues, Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Fields, Values>): ApiForm<Fields, Values> {
  const form = useForm<Fields, unknown, Values>({ resolver: zodResolver(schema), defaultValues });

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof AppError ? error.fieldErrors : {});
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
    for (const [path, message] of fieldErrors) {
      // A request may nest the form's fields under one key, as in `profile.fullName`.
      const candidates = [path, path.slice(path.indexOf('.') + 1)];
      const fieldPath = candidates.find((candidate) => isFieldPath(form.getValues(), candidate));
      form.setError(fieldPath ?? 'root', { message }, { shouldFocus: true });
    }
  }

  return {
    ...form,
    submit: () => void form.handleSubmit((values) => onSubmit(values).catch(showError))(),
    submitError: form.formState.errors.root?.message,
  };
}
