import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { getToday } from '@/utils/dates';
import { createRequiredSchema, optionalTextSchema } from '@/utils/fieldSchemas';

export const personalDetailsSchema = z.object({
  fullName: createRequiredSchema('Enter the full name'),
  dob: createRequiredSchema('Choose the date of birth'),
  indosNo: optionalTextSchema,
  cdcNo: optionalTextSchema,
});

type PersonalFieldProps<Fields extends FieldValues, Values> = Pick<
  FieldProps<Fields, Values>,
  'control' | 'name'
>;

export function FullNameField<Fields extends FieldValues, Values>(
  props: PersonalFieldProps<Fields, Values> & { hint?: string; autoComplete?: 'off' },
): ReactNode {
  return (
    <TextField
      label="Full name"
      hint="As in your passport"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DobField<Fields extends FieldValues, Values>(
  props: PersonalFieldProps<Fields, Values>,
): ReactNode {
  return (
    <DateField
      {...props}
      label="Date of birth"
      initialValue="2000-01-01"
      maxDate={getToday()}
      startsWithYear
    />
  );
}

export function IndosNoField<Fields extends FieldValues, Values>(
  props: PersonalFieldProps<Fields, Values>,
): ReactNode {
  return (
    <TextField
      {...props}
      label="INDoS number (optional)"
      hint="Like 18NM1234. It can be added later."
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function CdcNoField<Fields extends FieldValues, Values>(
  props: PersonalFieldProps<Fields, Values>,
): ReactNode {
  return (
    <TextField
      {...props}
      label="CDC number (optional)"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
