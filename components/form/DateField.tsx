import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { joinInstant, splitInstant } from '@/utils/dates';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** Holds YYYY-MM-DD, or HH:mm with `mode="time"`, or the empty string. */
export function DateField<Fields extends FieldValues, Values>({
  control,
  name,
  hint,
  ...inputProps
}: FieldProps<Fields, Values> & Omit<DateInputProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={inputProps.label} hint={hint} error={fieldState.error?.message}>
      <DateInput
        {...inputProps}
        value={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
    </FieldFrame>
  );
}

/** Holds an ISO instant, picked as a date and a time in India, or the empty string. */
export function InstantField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  isClearable,
}: FieldProps<Fields, Values> & { isClearable?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { date, time } = field.value ? splitInstant(field.value) : { date: '', time: '09:00' };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateInput
        label={`${label} date`}
        value={date}
        isClearable={isClearable}
        hasError={fieldState.invalid}
        onChange={(newDate) => field.onChange(newDate && joinInstant(newDate, time))}
      />
      {date !== '' && (
        <DateInput
          label={`${label} time`}
          mode="time"
          value={time}
          hasError={fieldState.invalid}
          onChange={(newTime) => field.onChange(joinInstant(date, newTime))}
        />
      )}
    </FieldFrame>
  );
}
