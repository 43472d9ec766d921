import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Option } from '@/utils/options';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A single choice among a few options, all visible. */
export function RadioField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Fields, Values> & { options: (Option & { description?: string })[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          label={option.label}
          description={option.description}
          isSelected={field.value === option.value}
          onPress={() => field.onChange(option.value)}
        />
      ))}
    </FieldFrame>
  );
}

export function CheckboxField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
}: FieldProps<Fields, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame hint={hint} error={fieldState.error?.message}>
      <ChoiceRow
        role="checkbox"
        label={label}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </FieldFrame>
  );
}

export function SwitchField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
}: FieldProps<Fields, Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <SwitchRow label={label} description={hint} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
