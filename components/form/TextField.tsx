import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '@/components/ui/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function TextField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldProps<Fields, Values> & InputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Pair it with `rupeesSchema`, which yields paise. */
export function RupeeField<Fields extends FieldValues, Values>(
  props: FieldProps<Fields, Values>,
): ReactNode {
  return <TextField {...props} icon={IndianRupee} inputMode="decimal" />;
}
